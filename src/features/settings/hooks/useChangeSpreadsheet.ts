import { useState } from 'react';

import { useOverlay, useToast } from '@/components';
import { selectAccountState, selectSyncBlocker } from '@/data/selectors';
import type { RootState } from '@/data/store';
import { useAsyncAction, type AsyncAction } from '@/features/app';
import { useSpreadsheetChoice, type SpreadsheetChoiceState } from '@/features/onboarding';
import { useAccount, useAppSelector, useGoBack } from '@/hooks';
import { checkSpreadsheet, copyRecordsToSpreadsheet } from '@/services/spreadsheet';
import { changeSpreadsheetStrings as strings } from '@/strings/settings';

interface ChangeSpreadsheet {
  isRelink: boolean;
  previousTitle: string;
  currentTitle: string;
  choice: SpreadsheetChoiceState;
  checkAgain: AsyncAction;
  copyDialog: ReturnType<typeof useOverlay>['props'];
  copyRecords: () => void;
}

function selectHasRecords({ records }: RootState): boolean {
  return records.captures.size + records.bookEntries.size + records.contacts.size > 0;
}

export function useChangeSpreadsheet(): ChangeSpreadsheet {
  const account = useAccount();
  const goBack = useGoBack();
  const showToast = useToast();
  const dialog = useOverlay();
  const { spreadsheet } = useAppSelector(selectAccountState);
  const blocker = useAppSelector(selectSyncBlocker);
  // The screen keeps describing the old spreadsheet behind the copy dialog.
  const [previous] = useState({ ...spreadsheet, isRelink: blocker === 'accessLost' });

  function finish(message: string): void {
    goBack();
    showToast({ message });
  }

  function handleLinked(): void {
    const state = account.store.getState();
    const isChanged =
      selectAccountState(state).spreadsheet?.spreadsheetId !== previous.spreadsheetId;
    if (isChanged && selectHasRecords(state)) dialog.open();
    else finish(strings.linked);
  }

  const checkAgain = useAsyncAction(async () => {
    await checkSpreadsheet(account);
    handleLinked();
  });
  const copy = useAsyncAction(async () => {
    await copyRecordsToSpreadsheet(account);
    finish(strings.copy.started);
  });

  return {
    isRelink: previous.isRelink,
    previousTitle: previous.title ?? '',
    currentTitle: spreadsheet?.title ?? '',
    choice: useSpreadsheetChoice(handleLinked),
    checkAgain,
    copyDialog: { ...dialog.props, onClose: () => dialog.closeThen(() => finish(strings.linked)) },
    copyRecords: () => dialog.closeThen(copy.run),
  };
}
