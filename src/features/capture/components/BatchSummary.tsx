import type { ReactElement } from 'react';

import { Button, ProgressBar, useToast } from '@/components';
import { selectReadingPause } from '@/data/drafts-slice';
import { Card, Inline, playHaptic, sizes, spacing, Stack, Text } from '@/design-system';
import type { Draft } from '@/domain/records';
import { useAsyncAction } from '@/features/app';
import { useAccount, useAppSelector } from '@/hooks';
import { saveReadyDrafts } from '@/services/drafts';
import { captureStrings } from '@/strings/capture';

import { useDraftAssessor } from '../hooks/useDraftAssessor';

const strings = captureStrings.drafts;

interface BatchSummaryProps {
  drafts: Draft[];
  /** The size of the batch, including drafts that are already saved or discarded. */
  totalCount?: number;
  onBeforeSave?: () => void;
}

/** The reading progress of several drafts, and "Save all" for those with nothing flagged. */
export function BatchSummary({
  drafts,
  totalCount = drafts.length,
  onBeforeSave,
}: BatchSummaryProps): ReactElement | null {
  const account = useAccount();
  const showToast = useToast();
  const assess = useDraftAssessor();
  const isPaused = useAppSelector(selectReadingPause) !== null;
  const unreadCount = drafts.filter(({ status }) => status === 'extracting').length;
  const readyIds = drafts.filter((draft) => assess(draft).state === 'ready').map(({ id }) => id);

  const saveAll = useAsyncAction(async () => {
    onBeforeSave?.();
    const savedCount = await saveReadyDrafts(account, readyIds);
    playHaptic('success');
    showToast({ message: strings.savedCount(savedCount) });
  });

  if (unreadCount === 0 && readyIds.length === 0) return null;
  const readCount = totalCount - unreadCount;
  const progressText = isPaused
    ? strings.paused(unreadCount)
    : strings.progress(readCount, totalCount);
  return (
    <Card style={{ paddingVertical: spacing.xs, paddingEnd: spacing.md }}>
      <Inline gap="md" style={{ minHeight: sizes.touchTarget }}>
        <Stack flex={1} gap="xs">
          <Text variant="small" weight="medium" isTabular={unreadCount > 0}>
            {unreadCount > 0 ? progressText : strings.readyCount(readyIds.length)}
          </Text>
          {unreadCount > 0 && (
            <ProgressBar label={strings.progressLabel} progress={readCount / totalCount} />
          )}
        </Stack>
        {readyIds.length > 0 && (
          <Button
            variant="tinted"
            size="small"
            label={strings.saveAll}
            accessibilityLabel={strings.saveAllLabel(readyIds.length)}
            isLoading={saveAll.isRunning}
            onPress={saveAll.run}
          />
        )}
      </Inline>
    </Card>
  );
}
