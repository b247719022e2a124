import { useState } from 'react';

import { useToast } from '@/components';
import type { MessageFilter } from '@/domain/records';
import { useAsyncAction, type AsyncAction } from '@/features/app';
import { useAccount, useAppSelector, usePermission } from '@/hooks';
import { runUnattended } from '@/services/errors';
import { listRecentSenders, setMessageFilter, syncMessages } from '@/services/messages';
import { syncStrings } from '@/strings/sync';

import { selectMessageFilter } from '../selectors';

export interface MessageFilterEditor {
  isVisible: boolean;
  step: 'mode' | 'senders';
  /** False while the user is asked for consent; true while they change an existing filter. */
  isEditing: boolean;
  mode: MessageFilter['mode'] | null;
  senders: string[];
  recentSenders: string[];
  open(): void;
  close(): void;
  setMode(mode: MessageFilter['mode']): void;
  setSenders(senders: string[]): void;
  confirmMode: AsyncAction;
  editSenders: AsyncAction;
  saveSenders: AsyncAction<[senders: string[]]>;
}

/** The disclosure and the choice of messages, then the system prompt, then the senders if needed. */
export function useMessageFilterEditor(): MessageFilterEditor {
  const account = useAccount();
  const permission = usePermission('sms');
  const showToast = useToast();
  const filter = useAppSelector(selectMessageFilter);
  const [isVisible, setIsVisible] = useState(false);
  const [step, setStep] = useState<MessageFilterEditor['step']>('mode');
  const [isEditing, setIsEditing] = useState(false);
  const [mode, setMode] = useState<MessageFilterEditor['mode']>(null);
  // Outlives the sheet, so that closing it by accident loses no sender.
  const [senders, setSenders] = useState(filter?.senders ?? []);
  const [recentSenders, setRecentSenders] = useState<string[]>([]);

  async function saveFilter(nextFilter: MessageFilter): Promise<void> {
    await setMessageFilter(account, nextFilter);
    setSenders(nextFilter.senders);
    setIsVisible(false);
    void runUnattended(account.device, syncMessages(account, { isBackground: false }));
  }

  async function showSenders(): Promise<void> {
    setRecentSenders(await listRecentSenders(account));
    setStep('senders');
    setIsVisible(true);
  }

  const confirmMode = useAsyncAction(async () => {
    if (!mode) return;
    if ((await permission.request()) !== 'granted') {
      setIsVisible(false);
      showToast({ tone: 'warning', message: syncStrings.consent.denied });
    } else if (mode === 'senders') {
      await showSenders();
    } else {
      await saveFilter({ mode, senders });
    }
  });

  return {
    isVisible,
    step,
    isEditing,
    mode,
    senders,
    recentSenders,
    open() {
      setIsEditing(filter !== null);
      setMode(filter?.mode ?? null);
      setStep('mode');
      setIsVisible(true);
    },
    close: () => setIsVisible(false),
    setMode,
    setSenders,
    confirmMode,
    editSenders: useAsyncAction(showSenders),
    saveSenders: useAsyncAction((chosenSenders: string[]) =>
      saveFilter({ mode: 'senders', senders: chosenSenders }),
    ),
  };
}
