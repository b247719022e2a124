import type { ConsentBrowser } from '@/device/device';

const CLOSE_POLL_INTERVAL_MS = 300;

export const consentBrowser: ConsentBrowser = {
  redirectUri: `${location.origin}/consent-callback.html`,
  open: (authorizationUrl) =>
    new Promise((resolve, reject) => {
      const popup = window.open(authorizationUrl, 'consent', 'popup,width=460,height=680');
      if (!popup) {
        reject(new Error('The browser blocked the consent popup; allow popups for this page.'));
        return;
      }

      const finish = (parameters: Record<string, string> | null): void => {
        clearInterval(closePoll);
        window.removeEventListener('message', handleMessage);
        popup.close();
        resolve(parameters);
      };
      const handleMessage = (event: MessageEvent): void => {
        if (event.source === popup && event.origin === location.origin) {
          finish(Object.fromEntries(new URLSearchParams(event.data.consentQuery)));
        }
      };
      const closePoll = setInterval(() => popup.closed && finish(null), CLOSE_POLL_INTERVAL_MS);
      window.addEventListener('message', handleMessage);
    }),
};
