import { ApiError, endSession, finishSignIn, startSignIn, type Schemas } from '@/api';
import { storeProfile, storeToken } from '@/data/session-storage';
import { outboxResumed } from '@/data/sync-slice';

import { getOpenAccount, type AppContext } from '../context';
import { runUnattended } from '../errors';
import { closeAccount, openAccount } from './open-account';

/** Runs the consent page with PKCE. Resolves with null if the user leaves or declines it. */
async function requestConsent({
  device,
  http,
}: AppContext): Promise<Schemas['SignInResult'] | null> {
  const { crypto, consentBrowser } = device;
  const codeVerifier = `${crypto.createUuid()}${crypto.createUuid()}${crypto.createUuid()}`;
  const { authorizationUrl, state } = await startSignIn(http, {
    redirectUri: consentBrowser.redirectUri,
    codeChallenge: await crypto.hashText(codeVerifier, 'base64url'),
  });
  const redirect = await consentBrowser.open(authorizationUrl);
  if (redirect === null || redirect.error === 'access_denied') return null;
  if (redirect.state !== state || !redirect.code) {
    throw new ApiError('sign_in_failed', 'The redirect has no code, or a different state');
  }
  return finishSignIn(http, { code: redirect.code, state, codeVerifier });
}

/** Also renews an expired sign-in. If the user picks another account, the app switches to it. */
export async function signIn(app: AppContext): Promise<'signedIn' | 'cancelled'> {
  const result = await requestConsent(app);
  if (!result) return 'cancelled';
  const { profile, token } = result;

  await app.sessionMutex.runExclusive(async () => {
    await storeProfile(app.device, profile);
    await storeToken(app.device, profile.id, token);
    const account = getOpenAccount(app);
    if (account?.accountId === profile.id) {
      account.api.setToken(token);
      app.store.dispatch(outboxResumed(['signInExpired']));
      return;
    }
    if (account) {
      void runUnattended(app.device, endSession(app.http, account.api.getToken()));
      await closeAccount(account, null);
    }
    await openAccount(app, profile, token, { wasSignedOut: true });
  });
  return 'signedIn';
}
