import QuickCrypto from 'react-native-quick-crypto';

import type { Crypto } from '../device';

export const crypto: Crypto = {
  createUuid: () => QuickCrypto.randomUUID(),
  hashText: async (text, encoding) =>
    QuickCrypto.createHash('sha256').update(text).digest(encoding).toString(),
};
