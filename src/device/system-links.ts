export const CONSENT_REDIRECT_HOST = 'auth';
const INCOMING_SHARE_HOST = 'expo-sharing';

/**
 * Tells the router where a link from the system leads; null leaves the current screen in place.
 * The consent redirect and incoming shares are not routes: `Device` delivers their content.
 */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  const host = /^(?:[\w+.-]+:)?\/*([^/?#]*)/.exec(path)?.[1];
  if (host === INCOMING_SHARE_HOST) return '/';
  if (host === CONSENT_REDIRECT_HOST) return initial ? '/' : null;
  return path;
}
