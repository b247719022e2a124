import Constants from 'expo-constants';
import * as v from 'valibot';

const expoConfigSchema = v.object({
  version: v.string(),
  scheme: v.string(),
  extra: v.object({ variant: v.picklist(['development', 'preview', 'production']) }),
});

export interface NativeConfig {
  apiUrl: string;
  appVersion: string;
  scheme: string;
  sentryDsn: string | undefined;
  variant: string;
}

/** Throws if the API address is missing, or is not https outside the development variant. */
export function loadConfig(): NativeConfig {
  const { version, scheme, extra } = v.parse(expoConfigSchema, Constants.expoConfig);
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  const protocols = extra.variant === 'development' ? ['https://', 'http://'] : ['https://'];
  if (!protocols.some((protocol) => apiUrl.startsWith(protocol))) {
    throw new Error(
      `EXPO_PUBLIC_API_URL is "${apiUrl}"; the ${extra.variant} variant requires ${protocols.join(' or ')}.`,
    );
  }
  return {
    apiUrl,
    appVersion: version,
    scheme,
    sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
    variant: extra.variant,
  };
}
