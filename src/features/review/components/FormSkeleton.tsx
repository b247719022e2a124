import type { ReactElement } from 'react';

import { Button, Skeleton } from '@/components';
import { Inline, radii, Stack, Text, useAnnouncement } from '@/design-system';
import type { CaptureKind } from '@/domain/records';
import { reviewStrings } from '@/strings/review';

/** The heights of each form's first inputs. */
const INPUT_HEIGHTS: Record<CaptureKind, number[]> = { receipt: [76, 50, 50], card: [50, 50, 50] };

interface FormSkeletonProps {
  kind: CaptureKind;
  onFillInByHand: () => void;
}

export function FormSkeleton({ kind, onFillInByHand }: FormSkeletonProps): ReactElement {
  useAnnouncement(reviewStrings.extracting);
  return (
    <Stack gap="md">
      <Inline justify="space-between" wrap>
        <Text role="status" variant="amount">
          {reviewStrings.extracting}
        </Text>
        <Button
          variant="text"
          size="small"
          label={reviewStrings.fillInByHand}
          onPress={onFillInByHand}
        />
      </Inline>
      {INPUT_HEIGHTS[kind].map((height, index) => (
        <Stack key={index} gap="sm">
          <Skeleton width={72} height={14} />
          <Skeleton height={height} radius={radii.input} />
        </Stack>
      ))}
    </Stack>
  );
}
