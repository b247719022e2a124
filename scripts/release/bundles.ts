import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { compileBundle } from './hermes';
import { ROOT_DIRECTORY, runExpo } from './run-expo';

const PLATFORMS = ['android', 'ios'] as const;

/** Source paths in a source map start at the repository root. */
const DEV_SOURCE =
  /^\/(dev|e2e|server|src\/testing)\/|^\/src\/.*__tests__|\/node_modules\/idb-keyval\//;
const DEV_TEXTS = ['phoneControls', 'consent-callback', '/control/', 'localhost:800'];

interface IndexSourceMap {
  sections: { map: { sources: string[] } }[];
}

function readTestLogins(): string[] {
  const sourcePath = path.join(ROOT_DIRECTORY, 'server/dev/fake_google/consent.py');
  const testLogins = readFileSync(sourcePath, 'utf8').match(/[\w.]+@example\.com/g);
  assert(testLogins, `${sourcePath} defines no test login`);
  return testLogins;
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

/** Exports both production bundles, checks for dev tooling, compiles them and prints their size. */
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
    const sourceMap: IndexSourceMap = JSON.parse(
      readOutput(`${fileMetadata[platform].bundle}.map`),
    );
    const sources = sourceMap.sections.flatMap((section) => section.map.sources);

    assert(
      sources.includes('/src/device/native/index.ts'),
      `${platform}: the native device is missing`,
    );
    const devSources = sources.filter((source) => DEV_SOURCE.test(source));
    assert.deepEqual(devSources, [], `${platform}: the bundle includes ${devSources.join(', ')}`);
    const devTexts = [...DEV_TEXTS, ...readTestLogins()].filter((text) => bundle.includes(text));
    assert.deepEqual(devTexts, [], `${platform}: the bundle contains ${devTexts.join(', ')}`);

    console.log(
      `${platform} bundle: ${formatMegabytes(Buffer.byteLength(bundle))}, ` +
        `${formatMegabytes(gzipSync(bundle).length)} gzipped, ${sources.length} modules, no dev tooling`,
    );
    const bytecodeSize = compileBundle(path.join(outputDirectory, fileMetadata[platform].bundle));
    console.log(
      `${platform} Hermes bytecode: ` +
        (bytecodeSize === null ? 'no compiler for this machine' : formatMegabytes(bytecodeSize)),
    );
  }
}
