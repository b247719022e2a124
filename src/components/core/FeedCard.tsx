import type { ReactElement, ReactNode } from 'react';

import {
  Card,
  Inline,
  radii,
  Stack,
  Text,
  Touchable,
  useTheme,
  type ColorName,
} from '@/design-system';

import { Badge, type BadgeProps } from './Badge';

interface FeedCardProps {
  /** A 40-point thumbnail or an IconTile. */
  leading: ReactNode;
  title: string;
  caption?: string;
  amount?: string;
  amountColor?: ColorName;
  badge?: BadgeProps;
  onPress: () => void;
}

export function FeedCard({
  leading,
  title,
  caption,
  amount,
  amountColor,
  badge,
  onPress,
}: FeedCardProps): ReactElement {
  const { isLargeText } = useTheme();
  const Line = isLargeText ? Stack : Inline;
  const lineLayout = isLargeText ? ({ align: 'flex-start' } as const) : ({ gap: 'sm' } as const);
  const textProps = { numberOfLines: isLargeText ? 2 : 1, style: !isLargeText && { flex: 1 } };

  return (
    <Touchable
      aria-label={[title, amount, caption, badge?.label].filter(Boolean).join(', ')}
      onPress={onPress}
      style={{ borderRadius: radii.card }}
    >
      <Card padding="md">
        <Inline gap="md" align={isLargeText ? 'flex-start' : 'center'}>
          {leading}
          <Stack flex={1} style={{ gap: 2 }}>
            <Line {...lineLayout}>
              <Text weight="semibold" {...textProps}>
                {title}
              </Text>
              {amount ? (
                <Text variant="amount" color={amountColor}>
                  {amount}
                </Text>
              ) : null}
            </Line>
            <Line {...lineLayout}>
              <Text variant="small" color="textSecondary" {...textProps}>
                {caption}
              </Text>
              {badge && <Badge {...badge} />}
            </Line>
          </Stack>
        </Inline>
      </Card>
    </Touchable>
  );
}

/** The heading above one day's feed cards. */
export function DayHeader({ label, detail }: { label: string; detail?: string }): ReactElement {
  return (
    <Inline justify="space-between" gap="sm" padding="xs" wrap>
      <Text role="heading" variant="small" weight="semibold" color="textSecondary">
        {label}
      </Text>
      {detail ? (
        <Text variant="small" color="textSecondary" isTabular>
          {detail}
        </Text>
      ) : null}
    </Inline>
  );
}
