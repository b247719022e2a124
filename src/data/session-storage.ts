import * as v from 'valibot';

import type { Device } from '@/device/device';
import { userProfileSchema, type UserProfile } from '@/domain/records';

const PROFILE_KEY = 'sliprow/profile';
const CREDENTIAL_KEY = 'sliprow.session';

const storedProfileSchema = v.pipe(v.string(), v.parseJson(), userProfileSchema);
const storedCredentialSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ accountId: v.string(), token: v.string(), issuedAt: v.number() }),
);

export interface StoredSession {
  profile: UserProfile;
  token: string;
  /** Epoch milliseconds. */
  issuedAt: number;
}

/**
 * Resolves with null unless both parts exist and belong together: the iOS keychain keeps the token
 * after the app is uninstalled. Rejects if a store cannot be read.
 */
export async function readSession({ storage, secureStore }: Device): Promise<StoredSession | null> {
  const [profileEntry] = await storage.multiGet([PROFILE_KEY]);
  const profile = v.safeParse(storedProfileSchema, profileEntry?.[1]);
  if (!profile.success) return null;
  const credential = v.safeParse(storedCredentialSchema, await secureStore.getItem(CREDENTIAL_KEY));
  if (!credential.success || credential.output.accountId !== profile.output.id) return null;
  const { token, issuedAt } = credential.output;
  return { profile: profile.output, token, issuedAt };
}

export async function storeToken(device: Device, accountId: string, token: string): Promise<void> {
  const credential = { accountId, token, issuedAt: Date.now() };
  await device.secureStore.setItem(CREDENTIAL_KEY, JSON.stringify(credential));
}

export async function storeProfile(device: Device, profile: UserProfile): Promise<void> {
  await device.storage.multiSet([[PROFILE_KEY, JSON.stringify(profile)]]);
}

export async function removeSession(device: Device): Promise<void> {
  await device.secureStore.removeItem(CREDENTIAL_KEY);
  await device.storage.multiRemove([PROFILE_KEY]);
}
