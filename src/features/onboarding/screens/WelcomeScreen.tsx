import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Banner, Button, Screen } from '@/components';
import { Icon, Inline, Mark, spacing, Stack, Text, useTheme, type IconName } from '@/design-system';
import { commonStrings } from '@/strings/common';
import { welcomeStrings as strings } from '@/strings/onboarding';

import { GoogleButton } from '../components/GoogleButton';
import { WelcomeAnimation } from '../components/WelcomeAnimation';
import { useWelcome } from '../hooks/useWelcome';

/** On a shorter screen the animation would push the benefits out of view. */
const MIN_HEIGHT_FOR_ANIMATION = 720;

/** Fits the benefits and the longest banner, so that the headline stays put when they swap. */
const MESSAGE_AREA_HEIGHT = 104;

function Benefit({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Inline gap="md">
      <Icon name={icon} color="accent" />
      <Text color="textSecondary" style={{ flex: 1 }}>
        {text}
      </Text>
    </Inline>
  );
}

function Benefits({ canReadMessages }: { canReadMessages: boolean }): ReactElement {
  return (
    <Stack gap="md">
      <Benefit icon="scan-line" text={strings.benefits.capture} />
      <Benefit icon="file-spreadsheet" text={strings.benefits.spreadsheet} />
      {canReadMessages ? (
        <Benefit icon="message-square-text" text={strings.benefits.sync} />
      ) : (
        <Benefit icon="users-round" text={strings.benefits.syncWithoutMessages} />
      )}
    </Stack>
  );
}

export function WelcomeScreen(): ReactElement {
  const { banner, canReadMessages, signIn, openPrivacyPolicy } = useWelcome();
  const { isLargeText } = useTheme();
  const hasRoom = useWindowDimensions().height >= MIN_HEIGHT_FOR_ANIMATION && !isLargeText;

  return (
    <Screen
      footer={
        <>
          <GoogleButton isLoading={signIn.isRunning} onPress={signIn.run} />
          <Button variant="text" size="small" label={strings.privacy} onPress={openPrivacyPolicy} />
        </>
      }
    >
      <Inline gap="xs" style={{ marginTop: spacing.sm }}>
        <Mark size={32} />
        <Text variant="heading">{commonStrings.appName}</Text>
      </Inline>
      {hasRoom && <WelcomeAnimation />}
      <Stack gap="xl" justify="center" padding="xs" style={{ flexGrow: 1 }}>
        <Text role="heading" variant="display">
          {strings.headline}
        </Text>
        <Stack style={{ minHeight: MESSAGE_AREA_HEIGHT }}>
          {banner ? <Banner {...banner} /> : <Benefits canReadMessages={canReadMessages} />}
        </Stack>
      </Stack>
    </Screen>
  );
}
