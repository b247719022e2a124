import type { AppState } from '@/device/device';

const listeners = new Set<(isForeground: boolean) => void>();

function publishAppState(isForeground: boolean): void {
  listeners.forEach((listener) => listener(isForeground));
}

/** Sends the app to the background and brings it back. */
export function reopenApp(): void {
  publishAppState(false);
  publishAppState(true);
}

document.addEventListener('visibilitychange', () => publishAppState(!document.hidden));

export const appState: AppState = {
  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
