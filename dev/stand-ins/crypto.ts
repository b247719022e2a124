import type { Crypto } from '@/device/device';

export async function hashBytes(
  bytes: BufferSource,
  encoding: 'hex' | 'base64url',
): Promise<string> {
  const digest = [...new Uint8Array(await window.crypto.subtle.digest('SHA-256', bytes))];
  if (encoding === 'hex') {
    return digest.map((byte) => byte.toString(16).padStart(2, '0')).join('');
  }
  const base64 = btoa(String.fromCharCode(...digest));
  return base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

export const crypto: Crypto = {
  createUuid: () => window.crypto.randomUUID(),
  hashText: (text, encoding) => hashBytes(new TextEncoder().encode(text), encoding),
};
