import type { ReactElement } from 'react';

import {
  ChoiceTile,
  ChoiceTileGroup,
  FeedSkeleton,
  Screen,
  SectionLabel,
  TabHeader,
} from '@/components';
import { Stack } from '@/design-system';
import { SyncBanner, useSyncRefresh } from '@/features/app';
import { CaptureCard } from '@/features/capture-card';
import { SpendingHero } from '@/features/spending';
import { captureStrings as strings } from '@/strings/capture';

import { BatchSummary } from '../components/BatchSummary';
import { DraftCard } from '../components/DraftCard';
import { SourceSheet } from '../components/SourceSheet';
import { useCaptureScreen } from '../hooks/useCaptureScreen';

export function CaptureScreen(): ReactElement {
  const model = useCaptureScreen();
  const refresh = useSyncRefresh();
  const { drafts, recentCaptures, isFirstRun } = model;
  const hasSeveralDrafts = drafts.length > 1;
  const reviewAll = { label: strings.drafts.reviewAll, onPress: model.reviewAll };

  return (
    <Screen
      header={
        <TabHeader
          title={strings.title}
          caption={model.spreadsheetTitle && strings.savingTo(model.spreadsheetTitle)}
        />
      }
      refresh={refresh}
    >
      <SyncBanner />
      {/* On the first run it grows, which puts the tiles within reach of the thumb. */}
      {model.hasHero && (
        <Stack justify="center" style={isFirstRun && { flexGrow: 1 }}>
          <SpendingHero />
        </Stack>
      )}
      <ChoiceTileGroup>
        <ChoiceTile
          isPrimary
          icon="receipt-text"
          title={strings.kinds.receipt}
          caption={strings.kindCaptions.receipt}
          onPress={() => model.startCapture('receipt')}
        />
        <ChoiceTile
          icon="id-card"
          title={strings.kinds.card}
          caption={strings.kindCaptions.card}
          onPress={() => model.startCapture('card')}
        />
      </ChoiceTileGroup>

      {drafts.length > 0 && (
        <Stack gap="sm">
          <SectionLabel
            label={strings.drafts.label(drafts.length)}
            action={hasSeveralDrafts ? reviewAll : undefined}
          />
          {hasSeveralDrafts && <BatchSummary drafts={drafts} />}
          {drafts.map((draft) => (
            <DraftCard key={draft.id} draft={draft} />
          ))}
        </Stack>
      )}

      {model.isLoading && <FeedSkeleton count={3} />}
      {recentCaptures.length > 0 && (
        <Stack gap="sm">
          <SectionLabel
            label={strings.recent}
            action={{ label: strings.seeAll, onPress: model.openHistory }}
          />
          {recentCaptures.map((capture) => (
            <CaptureCard key={capture.id} capture={capture} />
          ))}
        </Stack>
      )}

      <SourceSheet kind={model.sourceKind} controls={model.sourceSheet} />
    </Screen>
  );
}
