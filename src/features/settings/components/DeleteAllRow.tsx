import { useState, type ReactElement } from 'react';

import { Dialog, Row, RowGroup, SwitchRow, useOverlay } from '@/components';
import { useAsyncAction } from '@/features/app';
import { useApp } from '@/hooks';
import { deleteAccount } from '@/services/session';
import { deleteAllStrings as strings, settingsStrings } from '@/strings/settings';

export function DeleteAllRow(): ReactElement {
  const app = useApp();
  const dialog = useOverlay();
  const [clearRows, setClearRows] = useState(false);
  const deleteAll = useAsyncAction(() => deleteAccount(app, { clearRows }));

  return (
    <>
      <Row
        icon="trash"
        title={settingsStrings.deleteAll}
        subtitle={settingsStrings.deleteAllCaption}
        isDestructive
        trailing={null}
        onPress={() => {
          setClearRows(false);
          dialog.open();
        }}
      />
      <Dialog
        {...dialog.props}
        title={strings.title}
        message={strings.message}
        confirmationPhrase={strings.phrase}
        confirm={{
          label: strings.confirm,
          isDestructive: true,
          onPress: () => dialog.closeThen(deleteAll.run),
        }}
      >
        <RowGroup isPlain>
          <SwitchRow
            title={strings.clearRows}
            subtitle={clearRows ? strings.clearRowsOn : strings.clearRowsOff}
            value={clearRows}
            onValueChange={setClearRows}
          />
        </RowGroup>
      </Dialog>
    </>
  );
}
