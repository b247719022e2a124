import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from './run-expo';

const COMPILER_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules/hermes-compiler/hermesc');

/** React Native ships no compiler for Linux on Arm. */
const COMPILERS: Record<string, string | undefined> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

/**
 * Compiles `bundlePath` as a release build does, and returns the bytecode's size in bytes, or null
 * on a machine without a compiler. Throws for syntax or a regular expression that Hermes rejects.
 */
export function compileBundle(bundlePath: string): number | null {
  const compiler = COMPILERS[`${process.platform}-${process.arch}`];
  if (!compiler) return null;
  const outputPath = `${bundlePath}.hbc`;
  // With a source map, the bytecode leaves out its debug information.
  const flags = ['-emit-binary', '-O', '-w', '-output-source-map', '-out', outputPath];
  execFileSync(path.join(COMPILER_DIRECTORY, compiler), [...flags, bundlePath], {
    stdio: 'inherit',
  });
  return statSync(outputPath).size;
}
