import type { ReactElement } from 'react';

import { Banner, ProgressBar } from '@/components';
import type { PassState } from '@/data/sync-passes-slice';
import { createStyles, Inline, radii, spacing, Stack, Text } from '@/design-system';
import { useLocaleTag } from '@/hooks';
import { commonStrings } from '@/strings/common';
import { getFailureMessage } from '@/strings/errors';
import { syncStrings } from '@/strings/sync';

import { useFormatSyncTime } from '../hooks/useFormatSyncTime';

interface PassSummaryProps {
  pass: PassState;
  count: number;
  lastSyncAt: string | null;
  labels: { count: string; running: string; failed: string };
  onRetry: () => void;
}

function Figure({ label, value }: { label: string; value: string }): ReactElement {
  const styles = useStyles();
  return (
    <Stack accessible role="group" aria-label={`${label}: ${value}`} style={styles.figure}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text weight="semibold" isTabular>
        {value}
      </Text>
    </Stack>
  );
}

/** The count and time of a sync, with the progress or the failure of its latest pass. */
export function PassSummary({
  pass,
  count,
  lastSyncAt,
  labels,
  onRetry,
}: PassSummaryProps): ReactElement {
  const styles = useStyles();
  const locale = useLocaleTag();
  const formatSyncTime = useFormatSyncTime();
  return (
    <>
      <Stack gap="sm" style={styles.panel}>
        <Inline wrap gap="sm">
          <Figure label={labels.count} value={count.toLocaleString(locale)} />
          <Figure label={syncStrings.lastSync} value={formatSyncTime(lastSyncAt)} />
        </Inline>
        {pass.status === 'running' && (
          <ProgressBar label={labels.running} progress={pass.progress} />
        )}
      </Stack>
      {pass.status === 'failed' && (
        <Banner
          tone="warning"
          title={labels.failed}
          message={getFailureMessage(pass.code)}
          action={{ label: commonStrings.tryAgain, onPress: onRetry }}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: { padding: spacing.md, borderRadius: radii.control, backgroundColor: colors.page },
  figure: { flexGrow: 1, maxWidth: '100%' },
}));
