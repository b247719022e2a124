import type { ReactElement } from 'react';

import { Inline, spacing, Text } from '@/design-system';

import type { Action } from './action';
import { Button } from './Button';

export function SectionLabel({ label, action }: { label: string; action?: Action }): ReactElement {
  return (
    <Inline justify="space-between" gap="lg">
      <Text role="heading" variant="label" color="textSecondary" style={{ flexShrink: 1 }}>
        {label}
      </Text>
      {action && <Button variant="text" size="small" style={{ margin: -spacing.md }} {...action} />}
    </Inline>
  );
}
