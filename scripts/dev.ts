/** `npm run dev`: starts the server's development stack and the app's dev entry. */
import { spawn, spawnSync, type ChildProcess } from 'node:child_process';
import { setTimeout as delay } from 'node:timers/promises';

const MIN_NODE_VERSION = '22.13';
const POLL_INTERVAL_MS = 250;

const appPort = process.env.SLIPROW_APP_PORT ?? '8081';
const appUrl = `http://localhost:${appPort}`;
const apiUrl = `http://localhost:${process.env.SLIPROW_API_PORT ?? 8000}`;
const googleUrl = `http://localhost:${process.env.SLIPROW_GOOGLE_PORT ?? 8001}`;

const children = new Set<ChildProcess>();
let isStopping = false;

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

function checkPrerequisites(): void {
  const nodeVersion = process.versions.node;
  if (nodeVersion.localeCompare(MIN_NODE_VERSION, 'en', { numeric: true }) < 0) {
    exitWithMessage(`Sliprow needs Node ${MIN_NODE_VERSION} or later, and this is ${nodeVersion}.`);
  }
  const probe = spawnSync('poetry', ['-C', 'server', 'run', 'python', '-c', 'import sliprow.app']);
  if (probe.error) exitWithMessage('Poetry is not on PATH: install Poetry 2.2 or later.');
  if (probe.status !== 0) {
    exitWithMessage("The server's packages are missing: run `poetry -C server install`.");
  }
}

function stopChildren(): void {
  isStopping = true;
  for (const child of children) child.kill('SIGTERM');
}

/** When one child exits, the others are stopped. */
function startChild(command: string, args: string[], env: Record<string, string> = {}): void {
  const child = spawn(command, args, {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, ...env },
  });
  children.add(child);
  child.on('exit', () => {
    children.delete(child);
    if (isStopping) return;
    process.exitCode = 1;
    stopChildren();
  });
}

/** Resolves with false if the stack stops before `url` answers. */
async function waitForUrl(url: string): Promise<boolean> {
  while (!isStopping) {
    if (await fetch(url).catch(() => null)) return !isStopping;
    await delay(POLL_INTERVAL_MS);
  }
  return false;
}

async function runDevStack(): Promise<void> {
  checkPrerequisites();
  process.on('SIGINT', stopChildren).on('SIGTERM', stopChildren);

  startChild('poetry', ['-C', 'server', 'run', 'python', '-m', 'dev']);
  if (!(await waitForUrl(apiUrl))) return;

  startChild(process.execPath, [require.resolve('expo/bin/cli'), 'start', 'dev', '-p', appPort], {
    EXPO_OFFLINE: '1',
    EXPO_PUBLIC_API_URL: apiUrl,
    EXPO_PUBLIC_FAKE_GOOGLE_URL: googleUrl,
  });
  if (!(await waitForUrl(appUrl))) return;

  console.log(`\nApp           ${appUrl}`);
  console.log(`Spreadsheets  ${googleUrl}/spreadsheets`);
  console.log('Press Ctrl-C to stop.\n');
}

void runDevStack();
