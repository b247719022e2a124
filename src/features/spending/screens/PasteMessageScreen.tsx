import type { ReactElement } from 'react';

import { Button, DateField, Dialog, FormScreen, Header, Input, SectionLabel } from '@/components';
import { Card, Inline, Stack, Text, useTheme } from '@/design-system';
import type { Transaction } from '@/domain/account-book';
import { useGoBack, useLocaleTag } from '@/hooks';
import { spendingStrings } from '@/strings/spending';

import { TransactionTile } from '../components/CategoryTile';
import { usePasteMessage } from '../hooks/usePasteMessage';
import { describeTransaction, formatSignedAmount, getAmountColor, getTitle } from '../labels';

const strings = spendingStrings.paste;

const MESSAGE_FIELD_HEIGHT = 128;

function Preview({ transaction }: { transaction: Transaction }): ReactElement {
  const locale = useLocaleTag();
  return (
    <Stack gap="sm" aria-live="polite">
      <SectionLabel label={strings.preview} />
      <Card>
        <Inline gap="md">
          <TransactionTile transaction={transaction} size={56} />
          <Stack flex={1}>
            <Text weight="semibold">{getTitle(transaction)}</Text>
            <Text variant="header" color={getAmountColor(transaction)}>
              {formatSignedAmount(transaction, locale)}
            </Text>
            <Text variant="small" color="textSecondary">
              {describeTransaction(transaction)}
            </Text>
          </Stack>
        </Inline>
      </Card>
    </Stack>
  );
}

export function PasteMessageScreen(): ReactElement {
  const model = usePasteMessage();
  const goBack = useGoBack();
  const { fontScale } = useTheme();

  return (
    <FormScreen
      header={<Header title={strings.title} onBack={goBack} isForm />}
      footer={<Button label={strings.save} isLoading={model.isSaving} onPress={model.save} />}
    >
      <Input
        label={strings.label}
        placeholder={strings.placeholder}
        hint={strings.hint}
        error={model.error}
        value={model.text}
        multiline
        autoCorrect={false}
        onChangeText={model.setText}
        style={{ minHeight: MESSAGE_FIELD_HEIGHT * fontScale }}
      />
      {model.preview ? (
        <Preview transaction={model.preview} />
      ) : (
        <Button
          variant="tinted"
          size="medium"
          icon="clipboard-paste"
          label={strings.fromClipboard}
          onPress={model.pasteFromClipboard}
        />
      )}
      <DateField
        label={strings.date}
        value={model.date}
        maximumDate={model.today}
        onChange={model.setDate}
      />
      <Dialog
        {...model.discardDialog.props}
        title={strings.discard.title}
        message={strings.discard.message}
        cancelLabel={strings.discard.cancel}
        confirm={{ label: strings.discard.confirm, isDestructive: true, onPress: model.discard }}
      />
    </FormScreen>
  );
}
