import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useIsFocused, useScrollToTop } from 'expo-router';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { DayHeader, useRefreshControl, useScrollEdge, type Refresh } from '@/components';
import { spacing } from '@/design-system';
import { formatDayHeader } from '@/domain/dates';
import type { CaptureFilter } from '@/domain/search';
import { SyncBanner } from '@/features/app';
import { DraftCard } from '@/features/capture';
import { CaptureCard } from '@/features/capture-card';
import { useLocaleTag, useToday } from '@/hooks';
import { commonStrings } from '@/strings/common';
import { historyStrings } from '@/strings/history';

import type { HistoryItem } from '../hooks/useHistory';

interface HistoryListProps {
  items: HistoryItem[];
  filter: CaptureFilter;
  refresh: Refresh;
  emptyState: ReactElement;
}

function HistoryRow({ item, today }: { item: HistoryItem; today: string }): ReactElement {
  const locale = useLocaleTag();
  switch (item.type) {
    case 'capture':
      return <CaptureCard capture={item.capture} />;
    case 'draft':
      return <DraftCard draft={item.draft} />;
    case 'day':
      return <DayHeader label={formatDayHeader(item.id, today, locale, commonStrings)} />;
    case 'draftHeader':
      return <DayHeader label={historyStrings.drafts} />;
  }
}

export function HistoryList({
  items,
  filter,
  refresh,
  emptyState,
}: HistoryListProps): ReactElement {
  const listRef = useRef<FlashListRef<HistoryItem>>(null);
  const refreshControl = useRefreshControl(refresh);
  const today = useToday();
  const scrollEdge = useScrollEdge();
  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [filter]);

  // After a save the user arrives here and expects to see it. A list in use stays where it is.
  const isFocused = useIsFocused();
  const newestCaptureId = items.find((item) => item.type === 'capture')?.id;
  const revealNewestCapture = useEffectEvent(() => {
    if (!isFocused) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  });
  useEffect(() => revealNewestCapture(), [newestCaptureId]);

  return (
    <>
      {scrollEdge.divider}
      <FlashList
        ref={listRef}
        data={items}
        extraData={today}
        keyExtractor={(item) => item.id}
        getItemType={(item) => item.type}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <HistoryRow item={item} today={today} />
          </View>
        )}
        ListHeaderComponent={SyncBanner}
        ListHeaderComponentStyle={styles.row}
        ListEmptyComponent={emptyState}
        // By default the list would stay put and hide a newly saved capture above its top edge.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        onScrollBeginDrag={() => Keyboard.dismiss()}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        onScroll={scrollEdge.onScroll}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  row: { paddingVertical: spacing.xs },
});
