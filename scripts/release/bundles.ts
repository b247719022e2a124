import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { runExpo } from './run-expo';

const PLATFORMS = ['android', 'ios'] as const;

/** Source paths in a source map start at the repository root. */
const DEV_SOURCE =
  /^\/(dev|e2e|server|src\/testing)\/|^\/src\/.*__tests__|\/node_modules\/idb-keyval\//;
const DEV_TEXT =
  /[\w.]+@example\.com|phoneControls|consent-callback|\/control\/logins|localhost:800\d/g;

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

/** Exports both production bundles, checks that they hold no dev tooling, and prints their size. */
export function checkBundles(outputDirectory: string): void {
  // JavaScript instead of Hermes bytecode: it can be searched, and hermesc has no Arm Linux build.
  runExpo([
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--no-bytecode',
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);
  const readOutput = (name: string): string =>
    readFileSync(path.join(outputDirectory, name), 'utf8');
  const { fileMetadata } = JSON.parse(readOutput('metadata.json'));

  for (const platform of PLATFORMS) {
    const bundle = readOutput(fileMetadata[platform].bundle);
    const sources: string[] = JSON.parse(
      readOutput(`${fileMetadata[platform].bundle}.map`),
    ).sources;

    assert(
      sources.includes('/src/device/native/index.ts'),
      `${platform}: the native device is missing`,
    );
    const devSources = sources.filter((source) => DEV_SOURCE.test(source));
    assert.deepEqual(devSources, [], `${platform}: the bundle includes ${devSources.join(', ')}`);
    const devTexts = bundle.match(DEV_TEXT) ?? [];
    assert.deepEqual(devTexts, [], `${platform}: the bundle contains ${devTexts.join(', ')}`);

    console.log(
      `${platform} bundle: ${formatMegabytes(Buffer.byteLength(bundle))}, ` +
        `${formatMegabytes(gzipSync(bundle).length)} gzipped, ${sources.length} modules, no dev tooling`,
    );
  }
}
