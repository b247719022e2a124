import type { ReactElement } from 'react';

import { Header, Screen } from '@/components';
import { Text } from '@/design-system';
import { PermissionCards } from '@/features/onboarding';
import { useGoBack } from '@/hooks';
import { settingsStrings as strings } from '@/strings/settings';

export function PermissionsScreen(): ReactElement {
  const goBack = useGoBack();
  return (
    <Screen header={<Header title={strings.permissions} onBack={goBack} />}>
      <Text color="textSecondary">{strings.permissionsMessage}</Text>
      <PermissionCards />
    </Screen>
  );
}
