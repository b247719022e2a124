import type { ReactElement } from 'react';

import { Button, EmptyState, Header, Screen } from '@/components';
import { useGoBack } from '@/hooks';
import { commonStrings } from '@/strings/common';
import { spendingStrings } from '@/strings/spending';

import { BookkeepingGroup } from '../components/BookkeepingGroup';
import { SuggestionCard } from '../components/SuggestionCard';
import { TextRow } from '../components/TextRow';
import { TransactionHeading } from '../components/TransactionHeading';
import { TransactionSources } from '../components/TransactionSources';
import { useTransaction } from '../hooks/useTransaction';

const strings = spendingStrings.transaction;

const MAX_MERCHANT_LENGTH = 200;

/** Every change is saved as it is made. */
export function TransactionScreen(): ReactElement {
  const { transaction, suggestion, edit, confirm, separate } = useTransaction();
  const goBack = useGoBack();
  const header = <Header title={strings.title} onBack={goBack} />;

  if (!transaction) {
    return (
      <Screen header={header}>
        <EmptyState
          illustration="search"
          {...strings.missing}
          action={{ label: commonStrings.back, onPress: goBack }}
        />
      </Screen>
    );
  }

  const { receipt, alert } = transaction;
  return (
    <Screen header={header}>
      <TransactionHeading transaction={transaction} />
      {suggestion && (
        <SuggestionCard
          suggestion={suggestion}
          onConfirm={() => confirm(suggestion)}
          onReject={() => separate(suggestion, spendingStrings.suggestion.rejected)}
        />
      )}
      <BookkeepingGroup label={strings.details} value={transaction} onChange={edit}>
        <TextRow
          icon="store"
          title={spendingStrings.fields.merchant}
          prompt={spendingStrings.fields.merchantPrompt}
          value={transaction.merchant}
          maxLength={MAX_MERCHANT_LENGTH}
          autoCapitalize="words"
          onChange={(merchant) => edit({ merchant })}
        />
      </BookkeepingGroup>
      <TransactionSources transaction={transaction} />
      {receipt && alert && (
        <Button
          variant="secondary"
          size="medium"
          icon="unlink"
          label={strings.split}
          onPress={() => separate({ receipt, alert }, strings.splitDone)}
        />
      )}
    </Screen>
  );
}
