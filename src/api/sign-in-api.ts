import type { AxiosInstance } from 'axios';

import { sendRequest } from './http';
import type { Schemas } from './types';

export function startSignIn(
  http: AxiosInstance,
  data: Schemas['SignInStartRequest'],
): Promise<Schemas['SignInStart']> {
  return sendRequest(http, { method: 'POST', url: '/auth/google/start', data });
}

export function finishSignIn(
  http: AxiosInstance,
  data: Schemas['SignInRequest'],
): Promise<Schemas['SignInResult']> {
  return sendRequest(http, { method: 'POST', url: '/auth/google', data });
}

/** Not part of AccountApi, whose calls sign-out cancels. */
export function endSession(http: AxiosInstance, token: string): Promise<void> {
  const headers = { Authorization: `Bearer ${token}` };
  return sendRequest(http, { method: 'POST', url: '/auth/sign-out', headers });
}

/** Needs no token, so it also works after a sign-out or once the session has expired. */
export function getAccountStatus(
  http: AxiosInstance,
  accountId: string,
): Promise<Schemas['AccountStatus']> {
  return sendRequest(http, { method: 'GET', url: `/account/${accountId}/status` });
}
