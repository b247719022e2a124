import { openAuthSessionAsync } from 'expo-web-browser';

import type { ConsentBrowser } from '../device';
import { CONSENT_REDIRECT_HOST } from '../system-links';

export function createConsentBrowser(scheme: string): ConsentBrowser {
  const redirectUri = `${scheme}://${CONSENT_REDIRECT_HOST}`;
  let isOpen = false;
  return {
    redirectUri,
    async open(authorizationUrl) {
      // openAuthSessionAsync throws while another session is open.
      if (isOpen) return null;
      isOpen = true;
      try {
        const result = await openAuthSessionAsync(authorizationUrl, redirectUri);
        return result.type === 'success'
          ? Object.fromEntries(new URL(result.url).searchParams)
          : null;
      } finally {
        isOpen = false;
      }
    },
  };
}
