import type { Schemas } from '@/api';
import type { Unsubscribe } from '@/device/device';

import type { AccountContext } from './context';

const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 60_000;

export type LiveUpdate = Schemas['LiveEvent'];

/** Keeps a socket to /events open, reconnecting with backoff, until the result is called. */
export function onLiveUpdate(
  { api, device }: AccountContext,
  listener: (update: LiveUpdate) => void,
): Unsubscribe {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;

  function connect(): void {
    socket = new WebSocket(`${device.config.apiUrl.replace(/^http/, 'ws')}/events`);
    socket.onopen = () => socket.send(JSON.stringify({ token: api.getToken() }));
    socket.onmessage = (message) => {
      const update: LiveUpdate = JSON.parse(message.data);
      // Not on any message: the server refuses a deleted account with one, then disconnects.
      if (update.type === 'subscribed') reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
      listener(update);
    };
    socket.onclose = () => {
      // The jitter spreads the phones' reconnections after a server restart.
      reconnectTimer = setTimeout(connect, reconnectDelayMs * (0.5 + Math.random()));
      reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
    };
  }

  connect();
  return () => {
    clearTimeout(reconnectTimer);
    // On Android, a socket that is closed while it connects can still open.
    socket.onopen = null;
    socket.onclose = null;
    socket.onmessage = null;
    socket.close();
  };
}
