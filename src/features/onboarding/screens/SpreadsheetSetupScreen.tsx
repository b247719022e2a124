import type { ReactElement } from 'react';

import { Banner, Button, EmptyState, FormScreen, Screen, Spinner } from '@/components';
import { Stack, Text } from '@/design-system';
import { useAsyncAction } from '@/features/app';
import { useApp, useAppSelector } from '@/hooks';
import { signOut } from '@/services/session';
import { setupStrings as strings } from '@/strings/onboarding';

import { SpreadsheetChoice, SpreadsheetSubmitButton } from '../components/SpreadsheetChoice';
import { StepHeader, StepTitle } from '../components/Step';
import { useExistingSpreadsheet } from '../hooks/useExistingSpreadsheet';
import { useSpreadsheetChoice } from '../hooks/useSpreadsheetChoice';

function SignedInAccount(): ReactElement {
  const app = useApp();
  const email = useAppSelector((state) => state.session.profile?.email ?? '');
  const switchAccount = useAsyncAction(() => signOut(app));
  return (
    <Stack justify="flex-end" style={{ flexGrow: 1 }}>
      <Text variant="caption" color="textSecondary" align="center">
        {strings.getSignedInAs(email)}
      </Text>
      <Button
        variant="text"
        size="small"
        label={strings.switchAccount}
        isLoading={switchAccount.isRunning}
        onPress={switchAccount.run}
      />
    </Stack>
  );
}

export function SpreadsheetSetupScreen(): ReactElement {
  const choice = useSpreadsheetChoice();
  const { isSearching, banner } = useExistingSpreadsheet();

  if (isSearching) {
    return (
      <Screen>
        <EmptyState illustration="download" {...strings.searching}>
          <Spinner />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <FormScreen
      scrollRef={choice.scrollRef}
      header={<StepHeader step={1} />}
      footer={<SpreadsheetSubmitButton choice={choice} />}
    >
      {banner && <Banner {...banner} />}
      <StepTitle title={strings.spreadsheetTitle} message={strings.spreadsheetMessage} />
      <SpreadsheetChoice choice={choice} />
      <SignedInAccount />
    </FormScreen>
  );
}
