import { useEffect, useRef, useState, type RefObject } from 'react';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import type { BannerProps } from '@/components';
import { playHaptic } from '@/design-system';
import { useAsyncAction, type AsyncAction } from '@/features/app';
import { useAccount, useApp } from '@/hooks';
import type { FailureCode } from '@/services/errors';
import { signIn } from '@/services/session';
import { createSpreadsheet, linkSpreadsheet } from '@/services/spreadsheet';
import { getFailureMessage } from '@/strings/errors';
import { spreadsheetChoiceStrings as strings } from '@/strings/onboarding';

type Source = 'create' | 'existing';

/** Failures of the pasted link itself, which are shown beside the field. */
const LINK_FAILURES: FailureCode[] = [
  'spreadsheet_link_invalid',
  'spreadsheet_link_published',
  'spreadsheet_not_found',
  'spreadsheet_access_denied',
  'spreadsheet_unsupported',
];
const SIGN_IN_FAILURES: FailureCode[] = [
  'unauthenticated',
  'google_access_expired',
  'scope_not_granted',
];

export interface SpreadsheetChoiceState {
  source: Source;
  link: string;
  linkError: string | undefined;
  banner: BannerProps | null;
  /** For the FormScreen, which is scrolled to a link error. */
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  selectSource: (source: Source) => void;
  changeLink: (link: string) => void;
  pasteLink: () => void;
  submit: AsyncAction;
}

/** The state of "create new or use existing", for first-run setup and for Settings. */
export function useSpreadsheetChoice(onLinked?: () => void): SpreadsheetChoiceState {
  const app = useApp();
  const account = useAccount();
  const [source, setSource] = useState<Source>('create');
  const [link, setLink] = useState('');
  const [failure, setFailure] = useState<FailureCode | 'link_required' | null>(null);
  const [conflictingTabName, setConflictingTabName] = useState<string | null>(null);

  function showFailure(code: FailureCode, tabName: string | null): void {
    setFailure(code);
    setConflictingTabName(tabName);
  }

  function changeLink(newLink: string): void {
    setLink(newLink);
    setFailure(null);
  }

  const paste = useAsyncAction(async () => changeLink((await app.device.readClipboard()).trim()));
  const signInAgain = useAsyncAction(async () => {
    if ((await signIn(app)) === 'signedIn') setFailure(null);
  });
  const submit = useAsyncAction(async () => {
    if (source === 'existing' && link.trim() === '') return setFailure('link_required');
    setFailure(null);
    Keyboard.dismiss();
    await (source === 'create'
      ? createSpreadsheet(account)
      : linkSpreadsheet(account, link.trim()));
    playHaptic('success');
    onLinked?.();
  }, showFailure);

  function getLinkError(): string | undefined {
    if (failure === 'link_required') return strings.linkRequired;
    const isLinkFailure = source === 'existing' && failure && LINK_FAILURES.includes(failure);
    return isLinkFailure ? getFailureMessage(failure) : undefined;
  }

  function getBanner(): BannerProps | null {
    if (failure === null || failure === 'link_required' || getLinkError()) return null;
    return {
      tone: 'error',
      title: source === 'create' ? strings.createFailed : strings.linkFailed,
      message: getFailureMessage(failure, conflictingTabName),
      action: SIGN_IN_FAILURES.includes(failure)
        ? { label: strings.signInAgain, onPress: signInAgain.run, isLoading: signInAgain.isRunning }
        : undefined,
    };
  }

  const linkError = getLinkError();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  useEffect(() => {
    if (linkError) scrollRef.current?.scrollToEnd();
  }, [linkError]);

  return {
    source,
    link,
    linkError,
    scrollRef,
    banner: getBanner(),
    selectSource(newSource) {
      setSource(newSource);
      setFailure(null);
    },
    changeLink,
    pasteLink: paste.run,
    submit,
  };
}
