import { useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useAccount } from '@/hooks';
import { importIncomingFiles } from '@/services/drafts';

import { useBatchOpener } from './useBatchOpener';

/** Opens files shared from other apps, now and whenever the app returns to the foreground. */
export function useIncomingFiles(): void {
  const account = useAccount();
  // The methods of the imported `router` throw if they are read during the app's first render.
  const router = useRouter();
  const openBatch = useBatchOpener(router.push);

  const openIncomingFiles = useEffectEvent(() => {
    importIncomingFiles(account)
      .then((batch) => batch && openBatch(batch))
      .catch(account.device.reportError);
  });

  useEffect(() => {
    openIncomingFiles();
    return account.device.appState.subscribe((isForeground) => {
      if (isForeground) openIncomingFiles();
    });
  }, [account]);
}
