import * as fc from 'fast-check';

import { simulateSync, syncOperation } from '@/testing/sync-simulation';

test('any mix of saves, edits, deletes, faults and restarts ends with the right rows', async () => {
  const operations = fc.array(syncOperation, { maxLength: 60, size: 'max' });

  await fc.assert(
    fc.asyncProperty(operations, async (sequence) => {
      const { actual, expected } = await simulateSync(sequence);
      expect(actual).toEqual(expected);
    }),
    { seed: 20270111, numRuns: 100 },
  );
});
