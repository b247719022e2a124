import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Skeleton, Spinner } from '@/components';
import {
  createStyles,
  Inline,
  radii,
  spacing,
  Stack,
  Text,
  useAnnouncement,
} from '@/design-system';
import type { CaptureKind } from '@/domain/records';
import { reviewStrings } from '@/strings/review';

const INPUT_HEIGHT = 50;
const FIRST_INPUT_HEIGHTS: Record<CaptureKind, number> = { receipt: 76, card: INPUT_HEIGHT };

interface FormSkeletonProps {
  kind: CaptureKind;
  onFillInByHand: () => void;
}

function FieldSkeleton({ children }: { children: ReactElement }): ReactElement {
  const styles = useStyles();
  return (
    <Stack gap="xs">
      <View style={styles.label}>
        <Skeleton width={72} height={12} />
      </View>
      {children}
    </Stack>
  );
}

/** Has the form's geometry, so that nothing moves when the fields replace it. */
export function FormSkeleton({ kind, onFillInByHand }: FormSkeletonProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(reviewStrings.extracting);
  const inputSkeleton = <Skeleton height={INPUT_HEIGHT} radius={radii.input} />;
  return (
    <Stack gap="lg">
      <FieldSkeleton>
        <Inline
          justify="space-between"
          wrap
          style={[styles.status, { minHeight: FIRST_INPUT_HEIGHTS[kind] }]}
        >
          <Inline gap="sm">
            <Spinner />
            <Text role="status" weight="semibold">
              {reviewStrings.extracting}
            </Text>
          </Inline>
          <Button
            variant="text"
            size="small"
            label={reviewStrings.fillInByHand}
            onPress={onFillInByHand}
          />
        </Inline>
      </FieldSkeleton>
      <FieldSkeleton>{inputSkeleton}</FieldSkeleton>
      <FieldSkeleton>{inputSkeleton}</FieldSkeleton>
      <FieldSkeleton>{inputSkeleton}</FieldSkeleton>
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  label: { padding: spacing.xs },
  status: {
    alignContent: 'center',
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.card,
  },
}));
