import { useState } from 'react';

import type { BannerProps } from '@/components';
import { useAsyncAction, useOpenPrivacyPolicy, type AsyncAction } from '@/features/app';
import { useApp, useAppSelector } from '@/hooks';
import type { FailureCode } from '@/services/errors';
import { signIn } from '@/services/session';
import { getFailureMessage } from '@/strings/errors';
import { welcomeStrings } from '@/strings/onboarding';

type SignInOutcome = 'signedIn' | 'cancelled' | FailureCode;

interface Welcome {
  banner: BannerProps | null;
  canReadMessages: boolean;
  signIn: AsyncAction;
  openPrivacyPolicy: () => void;
}

function getOutcomeBanner(outcome: SignInOutcome): BannerProps | null {
  if (outcome === 'signedIn') return null;
  if (outcome === 'cancelled') return { tone: 'neutral', ...welcomeStrings.cancelled };
  const message = getFailureMessage(outcome);
  return outcome === 'scope_not_granted'
    ? { tone: 'warning', title: welcomeStrings.scopeNotGranted, message }
    : { tone: 'error', title: welcomeStrings.failed, message };
}

export function useWelcome(): Welcome {
  const app = useApp();
  const signOutReason = useAppSelector((state) => state.session.signOutReason);
  const [outcome, setOutcome] = useState<SignInOutcome | null>(null);
  const signInAction = useAsyncAction(
    async () => setOutcome(await signIn(app)),
    (code) => setOutcome(code),
  );

  const signOutBanner: BannerProps | null =
    signOutReason === 'accountDeleted'
      ? { tone: 'success', ...welcomeStrings.accountDeleted }
      : null;

  return {
    banner: outcome ? getOutcomeBanner(outcome) : signOutBanner,
    canReadMessages: app.device.platform === 'android',
    signIn: signInAction,
    openPrivacyPolicy: useOpenPrivacyPolicy(),
  };
}
