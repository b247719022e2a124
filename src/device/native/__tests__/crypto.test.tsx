import { crypto } from '../crypto';

// The library implements Node's crypto API in C++, which Jest cannot load.
jest.mock('react-native-quick-crypto', () => jest.requireActual('node:crypto'));

it('hashes text with SHA-256 in hex', async () => {
  expect(await crypto.hashText('abc', 'hex')).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

it('derives the PKCE challenge of the example in RFC 7636', async () => {
  expect(await crypto.hashText('dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk', 'base64url')).toBe(
    'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM',
  );
});

it('creates a version 4 UUID', () => {
  expect(crypto.createUuid()).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[\da-f]{4}-[\da-f]{12}$/);
});
