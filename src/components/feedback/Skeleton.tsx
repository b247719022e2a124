import { useEffect, type ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Card, Inline, radii, sizes, Stack, useTheme } from '@/design-system';
import { commonStrings } from '@/strings/common';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function Skeleton({
  width = '100%',
  height = 16,
  radius = radii.sm,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      aria-hidden
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.divider }, pulse]}
    />
  );
}

/** Has the shape of a list of feed cards. */
export function FeedSkeleton({ count = 4 }: { count?: number }): ReactElement {
  return (
    <Stack accessible role="progressbar" aria-label={commonStrings.loading} gap="sm">
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} padding="md">
          <Inline gap="md">
            <Skeleton width={sizes.thumbnail} height={sizes.thumbnail} radius={radii.control} />
            <Stack flex={1} gap="sm" padding="xs">
              <Skeleton width="60%" />
              <Skeleton width="35%" height={14} />
            </Stack>
          </Inline>
        </Card>
      ))}
    </Stack>
  );
}
