import { passChanged, type PassName, type PassState } from '@/data/sync-passes-slice';

import type { AccountContext } from './context';
import { getErrorCode } from './errors';

/**
 * Runs `pass` after any other pass of that name, whether a screen or the background task started
 * it, and publishes its progress (0 to 1) and its failure for the Sync tab.
 */
export function runPass<Result>(
  account: AccountContext,
  name: PassName,
  pass: (reportProgress: (progress: number) => void) => Promise<Result>,
): Promise<Result> {
  function publishState(state: PassState): void {
    if (!account.signal.aborted) account.store.dispatch(passChanged({ name, pass: state }));
  }

  return account.getMutex(name).runExclusive(async () => {
    try {
      const result = await pass((progress) => publishState({ status: 'running', progress }));
      publishState({ status: 'idle' });
      return result;
    } catch (error) {
      publishState({ status: 'failed', code: getErrorCode(error) });
      throw error;
    }
  });
}
