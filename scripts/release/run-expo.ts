import { spawnSync } from 'node:child_process';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** Runs Expo CLI for the production variant and returns its output. Throws if it fails. */
export function runExpo(args: string[], projectDirectory = ROOT_DIRECTORY): string {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...args],
    {
      cwd: projectDirectory,
      encoding: 'utf8',
      maxBuffer: Infinity,
      env: {
        ...process.env,
        APP_VARIANT: 'production',
        CI: '1',
        EXPO_NO_DOTENV: '1',
        EXPO_OFFLINE: '1',
        EXPO_PUBLIC_API_URL: 'https://api.example.com',
      },
    },
  );
  if (status !== 0)
    throw new Error(`expo ${args.join(' ')} exited with ${status}:\n${stdout}${stderr}`);
  return stdout;
}
