import { existsSync } from 'node:fs';
import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { TOURS } from '../tour';

export const OUTPUT_DIRECTORY = path.join(__dirname, '../../build/screenshots');

export function getTourDirectory(variantName: string, tourName: string): string {
  return path.join(OUTPUT_DIRECTORY, variantName, tourName);
}

/** Leaves `directory` existing and empty. */
export async function clearDirectory(directory: string): Promise<void> {
  await rm(directory, { recursive: true, force: true });
  await mkdir(directory, { recursive: true });
}

/** The paths of a variant's screenshots, in the order of the tours. */
export async function listScreenshots(variantName: string): Promise<string[]> {
  const directories = Object.keys(TOURS)
    .map((tourName) => getTourDirectory(variantName, tourName))
    .filter(existsSync);
  const filePaths = await Promise.all(
    directories.map(async (directory) =>
      (await readdir(directory)).sort().map((fileName) => path.join(directory, fileName)),
    ),
  );
  return filePaths.flat();
}
