import type { ReactElement } from 'react';

import { ProgressBar } from '@/components';
import { Stack, Text } from '@/design-system';
import { setupStrings } from '@/strings/onboarding';

const STEP_COUNT = 2;

export function StepHeader({ step }: { step: number }): ReactElement {
  const label = setupStrings.getStepLabel(step, STEP_COUNT);
  return (
    <Stack gap="sm" padding="lg">
      <Text aria-hidden variant="small" weight="medium" color="textSecondary" maxScale={1.5}>
        {label}
      </Text>
      <ProgressBar label={label} progress={step / STEP_COUNT} />
    </Stack>
  );
}

export function StepTitle({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <Stack gap="sm">
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </Stack>
  );
}
