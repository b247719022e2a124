/** `npm run check:release`: checks the production bundles and native projects without building them. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkBundles } from './release/bundles';
import { checkNativeProjects } from './release/native-projects';

async function checkRelease(): Promise<void> {
  const workDirectory = mkdtempSync(path.join(tmpdir(), 'sliprow-release-'));
  try {
    await checkNativeProjects(path.join(workDirectory, 'project'));
    checkBundles(path.join(workDirectory, 'export'));
  } finally {
    rmSync(workDirectory, { recursive: true, force: true });
  }
}

void checkRelease();
