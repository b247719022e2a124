import { useEffect, useState } from 'react';

import type { BannerProps } from '@/components';
import { useAccount, useAppSelector } from '@/hooks';
import { getErrorCode, type FailureCode } from '@/services/errors';
import { checkSpreadsheet } from '@/services/spreadsheet';
import { commonStrings } from '@/strings/common';
import { getFailureMessage } from '@/strings/errors';
import { setupStrings } from '@/strings/onboarding';

interface ExistingSpreadsheet {
  isSearching: boolean;
  banner: BannerProps | null;
}

/** On a new phone, links the spreadsheet that the account already has. Success ends this step. */
export function useExistingSpreadsheet(): ExistingSpreadsheet {
  const account = useAccount();
  const hasSpreadsheet = useAppSelector((state) => Boolean(state.session.profile?.spreadsheetId));
  const [failure, setFailure] = useState<FailureCode | null>(null);
  const isSearching = hasSpreadsheet && failure === null;

  useEffect(() => {
    if (isSearching) checkSpreadsheet(account).catch((error) => setFailure(getErrorCode(error)));
  }, [account, isSearching]);

  return {
    isSearching,
    banner: failure && {
      tone: 'warning',
      title: setupStrings.searchFailed,
      message: getFailureMessage(failure),
      action: { label: commonStrings.tryAgain, onPress: () => setFailure(null) },
    },
  };
}
