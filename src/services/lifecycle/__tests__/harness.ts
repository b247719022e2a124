import { mockWebSocket } from '@/testing/fake-socket';

import { createApp, startForeground } from '..';

function createEmitter() {
  const listeners = new Set();
  return {
    subscribe: (listener) => (listeners.add(listener), () => listeners.delete(listener)),
    async emit(value) {
      listeners.forEach((listener) => listener(value));
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}

/** Kills the process of a TestApp and loads the bundle again, without starting the screens. */
export function loadBundle({ app: previousApp, account, server }) {
  account.close();
  server.requests = [];
  const appState = createEmitter();
  const network = createEmitter();
  const { device } = previousApp;
  const define = jest.fn();
  const app = createApp({
    ...device,
    appState,
    connectivity: { ...device.connectivity, subscribe: network.subscribe },
    backgroundTask: { ...device.backgroundTask, define },
  });
  app.http.defaults.adapter = server.adapter;
  return {
    app,
    sockets: mockWebSocket(),
    reportAppState: appState.emit,
    reportConnectivity: network.emit,
    runBackgroundTask: define.mock.calls[0][0],
  };
}

export async function openApp(testApp) {
  const bundle = loadBundle(testApp);
  startForeground(bundle.app);
  await jest.advanceTimersByTimeAsync(0);
  return bundle;
}

export function setUpLifecycleTests() {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => {
    jest.useRealTimers();
    jest.restoreAllMocks();
  });
}
