import { useLocalSearchParams } from 'expo-router';

import { useToast } from '@/components';
import { playHaptic } from '@/design-system';
import type { EntryPair, Suggestion, Transaction } from '@/domain/account-book';
import { getMonthKey } from '@/domain/dates';
import { useAsyncAction } from '@/features/app';
import { useAccount, useAppSelector } from '@/hooks';
import {
  confirmMatch,
  editTransaction,
  rejectMatch,
  selectSuggestions,
  selectTransaction,
  type TransactionChanges,
} from '@/services/account-book';
import { commonStrings } from '@/strings/common';
import { spendingStrings as strings } from '@/strings/spending';

export interface TransactionModel {
  transaction: Transaction | null;
  suggestion: Suggestion | undefined;
  edit(changes: TransactionChanges): void;
  confirm(pair: EntryPair): void;
  /** Splits a match or dismisses a suggestion, and offers to undo it. */
  separate(pair: EntryPair, message: string): void;
}

export function useTransaction(): TransactionModel {
  const { id } = useLocalSearchParams<{ id: string }>();
  const account = useAccount();
  const showToast = useToast();
  const transaction = useAppSelector((state) => selectTransaction(state, id));
  const suggestion = useAppSelector((state) =>
    transaction
      ? selectSuggestions(state, getMonthKey(transaction.date)).find(
          ({ receipt, alert }) => receipt.id === id || alert.id === id,
        )
      : undefined,
  );

  const edit = useAsyncAction((changes: TransactionChanges) =>
    editTransaction(account, transaction?.id ?? id, changes),
  );
  const confirm = useAsyncAction(async ({ receipt, alert }: EntryPair) => {
    await confirmMatch(account, receipt.id, alert.id);
    playHaptic('success');
    showToast({ tone: 'success', message: strings.suggestion.confirmed });
  });
  const separate = useAsyncAction(async (pair: EntryPair, message: string) => {
    await rejectMatch(account, pair.receipt.id, pair.alert.id);
    const undo = { label: commonStrings.undo, onPress: () => confirm.run(pair) };
    showToast({ message, action: transaction?.receipt && transaction.alert ? undo : undefined });
  });

  return { transaction, suggestion, edit: edit.run, confirm: confirm.run, separate: separate.run };
}
