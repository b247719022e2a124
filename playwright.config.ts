import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';

import { findChromium } from './e2e/support/chromium';
import { PHONE_CONTEXT_OPTIONS } from './e2e/support/phone';
import { API_URL, APP_URL, FAKE_GOOGLE_URL, PORTS, USES_RUNNING_STACK } from './e2e/support/stack';

const EXPORT_DIRECTORY = `${__dirname}/build/e2e/app`;

const ownStack: PlaywrightTestConfig['webServer'] = [
  {
    name: 'server',
    command: 'poetry run python -m dev.temporary_stack',
    cwd: 'server',
    port: PORTS.api,
    env: {
      SLIPROW_API_PORT: String(PORTS.api),
      SLIPROW_GOOGLE_PORT: String(PORTS.google),
      SLIPROW_APP_PORT: String(PORTS.app),
    },
    timeout: 120_000,
    // Gives the stack time to drop its database.
    gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
  },
  {
    name: 'app',
    command: [
      `expo export --platform web --output-dir "${EXPORT_DIRECTORY}"`,
      `sirv "${EXPORT_DIRECTORY}" --single --quiet --host 127.0.0.1 --port ${PORTS.app}`,
    ].join(' && '),
    cwd: 'dev',
    port: PORTS.app,
    env: {
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_API_URL: API_URL,
      EXPO_PUBLIC_FAKE_GOOGLE_URL: FAKE_GOOGLE_URL,
    },
    timeout: 900_000,
  },
];

export default defineConfig({
  testDir: 'e2e',
  outputDir: process.env.SLIPROW_E2E_OUTPUT_DIRECTORY ?? 'build/e2e/results',
  globalSetup: './e2e/support/global-setup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // The report lists a test that needed its retry as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: USES_RUNNING_STACK ? 1 : 2,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    baseURL: APP_URL,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: USES_RUNNING_STACK ? undefined : ownStack,
});
