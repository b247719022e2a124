import type { ReactElement } from 'react';

import { Row, useToast } from '@/components';
import { useAsyncAction } from '@/features/app';
import { useAccount } from '@/hooks';
import { syncNow } from '@/services/refresh';
import { copyRecordsToSpreadsheet } from '@/services/spreadsheet';
import { changeSpreadsheetStrings, settingsStrings as strings } from '@/strings/settings';

/** For a user who declined the copy when changing spreadsheets, or who deleted rows by mistake. */
export function CopyRecordsRow({ missingRowCount }: { missingRowCount: number }): ReactElement {
  const account = useAccount();
  const showToast = useToast();
  const copy = useAsyncAction(async () => {
    // The copy writes whole rows, so the user's edits in the spreadsheet are read first.
    await syncNow(account);
    await copyRecordsToSpreadsheet(account);
    showToast({ message: changeSpreadsheetStrings.copy.started });
  });
  return (
    <Row
      icon="cloud-upload"
      title={strings.copyRecords}
      subtitle={strings.getCopyRecordsCaption(missingRowCount)}
      isDisabled={copy.isRunning}
      trailing={null}
      onPress={copy.run}
    />
  );
}
