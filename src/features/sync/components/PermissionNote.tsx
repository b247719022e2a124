import type { ReactElement } from 'react';

import { Banner } from '@/components';
import type { PermissionControls } from '@/hooks';
import { commonStrings } from '@/strings/common';

/** Shown after a refusal. The switch can ask again unless the permission is blocked. */
export function PermissionNote({
  permission,
  title,
}: {
  permission: PermissionControls;
  title: string;
}): ReactElement | null {
  if (permission.status !== 'denied' && permission.status !== 'blocked') return null;
  return (
    <Banner
      tone="neutral"
      icon="lock"
      title={title}
      action={{ label: commonStrings.allowInSettings, onPress: permission.openSystemSettings }}
    />
  );
}
