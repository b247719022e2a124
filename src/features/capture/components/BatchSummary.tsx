import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { Button, ProgressBar } from '@/components';
import {
  Card,
  Inline,
  sizes,
  spacing,
  Stack,
  Text,
  useAnnouncement,
  useTheme,
} from '@/design-system';
import type { Draft } from '@/domain/records';
import { captureStrings } from '@/strings/capture';

import { useBatchSummary } from '../hooks/useBatchSummary';

const strings = captureStrings.drafts;

interface SummaryLineProps {
  text: string;
  /** From 0 to 1. */
  progress?: number;
  children: ReactNode;
}

function SummaryLine({ text, progress, children }: SummaryLineProps): ReactElement {
  const { isLargeText } = useTheme();
  const Line = isLargeText ? Stack : Inline;
  return (
    <Line gap={isLargeText ? 'xs' : 'md'} style={{ minHeight: sizes.touchTarget }}>
      <Stack flex={isLargeText ? undefined : 1} gap="xs">
        <Text variant="small" weight="medium">
          {text}
        </Text>
        {progress !== undefined && (
          <ProgressBar label={strings.progressLabel} progress={progress} />
        )}
      </Stack>
      {children}
    </Line>
  );
}

interface BatchSummaryProps {
  drafts: Draft[];
  /** The size of the batch, including drafts that are already saved or discarded. */
  totalCount?: number;
  onBeforeSave?: () => void;
}

/** The reading progress of several drafts, "Save all" for the unflagged and a retry for the failed. */
export function BatchSummary({
  drafts,
  totalCount = drafts.length,
  onBeforeSave,
}: BatchSummaryProps): ReactElement | null {
  const { isPaused, unreadCount, readyCount, retryableCount, saveAll, retryAll } = useBatchSummary(
    drafts,
    onBeforeSave,
  );
  const isReading = unreadCount > 0;
  const hasSeveralFailures = retryableCount > 1;
  useAnnouncement(
    useIsFocused() && !isReading && readyCount > 0 ? strings.readyCount(readyCount) : null,
  );
  if (!isReading && readyCount === 0 && !hasSeveralFailures) return null;

  const readCount = totalCount - unreadCount;
  const progressText = isPaused
    ? strings.paused(unreadCount)
    : strings.progress(readCount, totalCount);
  return (
    <Card style={{ paddingVertical: spacing.xs, paddingEnd: spacing.md }}>
      {(isReading || readyCount > 0) && (
        <SummaryLine
          text={isReading ? progressText : strings.readyCount(readyCount)}
          progress={isReading ? readCount / totalCount : undefined}
        >
          {readyCount > 0 && (
            <Button
              variant="tinted"
              size="small"
              label={isReading ? strings.saveReady(readyCount) : strings.saveAll}
              accessibilityLabel={isReading ? undefined : strings.saveAllLabel(readyCount)}
              isLoading={saveAll.isRunning}
              onPress={saveAll.run}
            />
          )}
        </SummaryLine>
      )}
      {hasSeveralFailures && (
        <SummaryLine text={strings.failedCount(retryableCount)}>
          <Button
            variant="secondary"
            size="small"
            label={strings.retryAll}
            onPress={retryAll.run}
          />
        </SummaryLine>
      )}
    </Card>
  );
}
