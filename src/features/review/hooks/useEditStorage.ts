import { debounce } from 'es-toolkit';
import { useEffect, useState } from 'react';

import { useToast } from '@/components';
import type { FormEdits } from '@/domain/records';
import { useAccount } from '@/hooks';
import { storeEdits } from '@/services/drafts';
import { getErrorCode } from '@/services/errors';
import { getFailureMessage } from '@/strings/errors';

const STORE_DELAY_MS = 400;

export interface EditStorage {
  store(edits: FormEdits): void;
  flush(): void;
}

/** Stores a draft's typed text after each pause, and at once when the form or the app is left. */
export function useEditStorage(draftId: string): EditStorage {
  const account = useAccount();
  const showToast = useToast();
  const [store] = useState(() =>
    debounce((edits: FormEdits) => {
      storeEdits(account, draftId, edits).catch((error) => {
        if (account.signal.aborted) return;
        showToast({ tone: 'error', message: getFailureMessage(getErrorCode(error)) });
      });
    }, STORE_DELAY_MS),
  );

  useEffect(() => {
    const unsubscribe = account.device.appState.subscribe(() => store.flush());
    return () => {
      unsubscribe();
      store.flush();
    };
  }, [account, store]);

  return { store, flush: () => store.flush() };
}
