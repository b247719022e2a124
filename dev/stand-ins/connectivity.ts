import type { Connectivity } from '@/device/device';

import { API_URL } from '../addresses';
import { getPhoneState, subscribeToPhoneState } from '../phone-state';

function isOnline(): boolean {
  return !getPhoneState().isAirplaneMode;
}

function isApiUrl(url: string | URL): boolean {
  return new URL(url, location.href).host === new URL(API_URL).host;
}

export const connectivity: Connectivity = {
  isOnline: async () => isOnline(),
  subscribe(listener) {
    let wasOnline = isOnline();
    return subscribeToPhoneState(() => {
      if (isOnline() !== wasOnline) {
        wasOnline = isOnline();
        listener(wasOnline);
      }
    });
  },
};

/** Makes every request to the API fail in airplane mode. The bundler's connections stay open. */
export function installAirplaneMode(): void {
  const sendFetch = window.fetch;
  window.fetch = (input, options) =>
    !isOnline() && isApiUrl(input instanceof Request ? input.url : input)
      ? Promise.reject(new TypeError('Network request failed'))
      : sendFetch(input, options);

  window.XMLHttpRequest = class extends XMLHttpRequest {
    private isApiRequest = false;

    override open(method: string, url: string | URL): void {
      this.isApiRequest = isApiUrl(url);
      super.open(method, url);
    }

    override send(body?: XMLHttpRequestBodyInit | null): void {
      if (this.isApiRequest && !isOnline()) {
        setTimeout(() => this.dispatchEvent(new ProgressEvent('error')));
      } else {
        super.send(body);
      }
    }
  };

  window.WebSocket = class extends WebSocket {
    constructor(url: string | URL, protocols?: string | string[]) {
      super(url, protocols);
      if (isApiUrl(url)) {
        const unsubscribe = connectivity.subscribe(() => this.close());
        this.addEventListener('close', unsubscribe);
        if (!isOnline()) {
          this.close();
        }
      }
    }
  };
}
