/** With SLIPROW_E2E_STACK=running the tests use the stack of `npm run dev` instead of their own. */
export const USES_RUNNING_STACK = process.env.SLIPROW_E2E_STACK === 'running';

const DEFAULT_PORTS = USES_RUNNING_STACK
  ? { api: 8000, google: 8001, app: 8081 }
  : { api: 8100, google: 8101, app: 8181 };

export const PORTS = {
  api: Number(process.env.SLIPROW_API_PORT ?? DEFAULT_PORTS.api),
  google: Number(process.env.SLIPROW_GOOGLE_PORT ?? DEFAULT_PORTS.google),
  app: Number(process.env.SLIPROW_APP_PORT ?? DEFAULT_PORTS.app),
};

export const API_URL = `http://localhost:${PORTS.api}`;
export const FAKE_GOOGLE_URL = `http://localhost:${PORTS.google}`;
export const APP_URL = `http://localhost:${PORTS.app}`;
