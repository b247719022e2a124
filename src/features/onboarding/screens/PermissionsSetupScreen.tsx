import type { ReactElement } from 'react';

import { Banner, Button, Screen } from '@/components';
import { Inline } from '@/design-system';
import { commonStrings } from '@/strings/common';
import { setupStrings as strings } from '@/strings/onboarding';

import { PermissionCards } from '../components/PermissionCards';
import { StepHeader, StepTitle } from '../components/Step';
import { usePermissionsSetup } from '../hooks/usePermissionsSetup';

export function PermissionsSetupScreen(): ReactElement {
  const { restoreBanner, finish } = usePermissionsSetup();
  return (
    <Screen
      header={<StepHeader step={2} />}
      footer={
        <Inline gap="sm">
          <Button variant="text" label={strings.skip} onPress={finish.run} />
          <Button label={commonStrings.continue} onPress={finish.run} style={{ flex: 1 }} />
        </Inline>
      }
    >
      {restoreBanner && <Banner {...restoreBanner} />}
      <StepTitle title={strings.permissionsTitle} message={strings.permissionsMessage} />
      <PermissionCards />
    </Screen>
  );
}
