import { useRouter } from 'expo-router';

import { selectSyncSettings } from '@/data/selectors';
import { useAsyncAction } from '@/features/app';
import { useAccount, useAppSelector } from '@/hooks';
import { selectTransactionCount, setAccountBookEnabled } from '@/services/account-book';

interface AccountBookCardModel {
  isOn: boolean;
  transactionCount: number;
  setEnabled(isEnabled: boolean): void;
  openSpending(): void;
  openPaste(): void;
}

export function useAccountBookCard(): AccountBookCardModel {
  const account = useAccount();
  const router = useRouter();
  const setEnabled = useAsyncAction((isEnabled: boolean) =>
    setAccountBookEnabled(account, isEnabled),
  );
  return {
    isOn: useAppSelector((state) => selectSyncSettings(state).accountBookEnabled),
    transactionCount: useAppSelector(selectTransactionCount),
    setEnabled: setEnabled.run,
    openSpending: () => router.push('/spending'),
    openPaste: () => router.push('/paste-message'),
  };
}
