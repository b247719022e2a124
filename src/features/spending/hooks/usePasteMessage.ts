import { router, usePreventRemove } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { type OverlayControls, useOverlay, useToast } from '@/components';
import { playHaptic } from '@/design-system';
import {
  type AlertMessage,
  getTransaction,
  PASTED_SENDER,
  type Transaction,
} from '@/domain/account-book';
import { maskSensitiveText, MAX_ALERT_LENGTH, parseBankAlert } from '@/domain/bank-alerts';
import { type IsoDate, toLocalDate } from '@/domain/dates';
import { useAsyncAction } from '@/features/app';
import { useAccount, useGoBack, useToday } from '@/hooks';
import { readAlertEntry } from '@/services/account-book';
import type { AccountContext } from '@/services/context';
import { logPastedMessage } from '@/services/messages';
import { spendingStrings } from '@/strings/spending';

const strings = spendingStrings.paste;

type Problem = keyof typeof strings.problems;

export interface PasteMessageModel {
  text: string;
  date: IsoDate;
  today: IsoDate;
  preview: Transaction | null;
  error: string | undefined;
  isSaving: boolean;
  discardDialog: OverlayControls;
  setText(text: string): void;
  setDate(date: IsoDate): void;
  pasteFromClipboard(): void;
  save(): void;
  discard(): void;
}

/** Dated midnight rather than now, so that pasting the same text twice gives the same id. */
function createMessage(text: string, date: IsoDate): Omit<AlertMessage, 'id'> {
  return { sender: PASTED_SENDER, body: text.trim(), receivedAt: toLocalDate(date).getTime() };
}

function previewMessage(
  account: AccountContext,
  text: string,
  date: IsoDate,
): Transaction | Problem {
  if (text.trim() === '') return 'empty';
  if (text.length > MAX_ALERT_LENGTH) return 'tooLong';
  const { region } = account.device.getLocale();
  const message = { ...createMessage(maskSensitiveText(text), date), id: 'preview' };
  const entry = readAlertEntry(account.database, message, region);
  const transaction = entry && getTransaction({ get: () => entry }, entry.id);
  return transaction ?? (parseBankAlert({ ...message, region }) ? 'noCurrency' : 'notTransaction');
}

export function usePasteMessage(): PasteMessageModel {
  const account = useAccount();
  const today = useToday();
  const showToast = useToast();
  const goBack = useGoBack();
  const discardDialog = useOverlay();
  const [text, setText] = useState('');
  const [date, setDate] = useState(today);
  const [isChecked, setIsChecked] = useState(false);
  const [outcome, setOutcome] = useState<'saved' | 'discarded' | null>(null);
  const result = previewMessage(account, text, date);
  const preview = typeof result === 'string' ? null : result;

  usePreventRemove(text.trim() !== '' && outcome === null, discardDialog.open);
  const leave = useEffectEvent(() => {
    if (outcome === 'saved')
      router.dismissTo({ pathname: '/spending', params: { date, currency: preview?.currency } });
    else goBack();
  });
  // Leaving waits for the render that lifts the guard.
  useEffect(() => {
    if (outcome !== null) leave();
  }, [outcome]);

  const paste = useAsyncAction(async () => {
    const clipboardText = await account.device.readClipboard();
    if (clipboardText.trim() === '') return showToast({ message: strings.emptyClipboard });
    setText(clipboardText);
    setIsChecked(true);
  });
  const save = useAsyncAction(async () => {
    setIsChecked(true);
    if (!preview) return playHaptic('error');
    const previousCount = account.database.getCollection('bookEntries').size;
    await logPastedMessage(account, createMessage(text, date));
    const isNew = account.database.getCollection('bookEntries').size > previousCount;
    playHaptic('success');
    showToast(isNew ? { tone: 'success', message: strings.added } : { message: strings.duplicate });
    setOutcome('saved');
  });

  return {
    text,
    date,
    today,
    preview,
    error: isChecked && typeof result === 'string' ? strings.problems[result] : undefined,
    isSaving: save.isRunning,
    discardDialog,
    setText,
    setDate,
    pasteFromClipboard: paste.run,
    save: save.run,
    discard: () => discardDialog.closeThen(() => setOutcome('discarded')),
  };
}
