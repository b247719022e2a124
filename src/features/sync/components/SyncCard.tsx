import type { ReactElement, ReactNode } from 'react';

import { IconTile, Switch } from '@/components';
import { Card, Inline, Stack, Text, useTheme, type IconName } from '@/design-system';

interface SyncCardProps {
  icon: IconName;
  title: string;
  description: string;
  /** Left out where the phone does not have the feature. */
  toggle?: { value: boolean; isDisabled?: boolean; onValueChange: (value: boolean) => void };
  children?: ReactNode;
}

export function SyncCard({
  icon,
  title,
  description,
  toggle,
  children,
}: SyncCardProps): ReactElement {
  const { isLargeText } = useTheme();
  const descriptionText = (
    <Text variant="small" color="textSecondary">
      {description}
    </Text>
  );
  return (
    <Card gap="md">
      <Inline gap="md">
        {!isLargeText && <IconTile icon={icon} tone={toggle?.value ? 'success' : 'neutral'} />}
        <Stack flex={1}>
          <Text role="heading" weight="semibold">
            {title}
          </Text>
          {!isLargeText && descriptionText}
        </Stack>
        {toggle && <Switch label={title} {...toggle} />}
      </Inline>
      {isLargeText && descriptionText}
      {children}
    </Card>
  );
}
