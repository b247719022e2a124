import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState, FeedSkeleton, Screen, TabHeader } from '@/components';
import { spacing, Stack } from '@/design-system';
import { EMPTY_FILTER } from '@/domain/search';
import { SyncBanner, useSyncRefresh } from '@/features/app';
import { historyStrings as strings } from '@/strings/history';

import { HistoryFilters } from '../components/HistoryFilters';
import { HistoryList } from '../components/HistoryList';
import { useHistory } from '../hooks/useHistory';

export function HistoryScreen(): ReactElement {
  const router = useRouter();
  const refresh = useSyncRefresh();
  const { captures, items, caption, filter, isFiltered, isRestoring, changeFilter } = useHistory();
  const header = <TabHeader title={strings.title} caption={caption} />;

  if (items.length === 0 && !isFiltered) {
    return (
      <Screen header={header} refresh={refresh}>
        <SyncBanner />
        {isRestoring ? (
          <FeedSkeleton count={6} />
        ) : (
          <EmptyState
            illustration="captures"
            {...strings.empty}
            action={{ label: strings.empty.action, onPress: () => router.navigate('/') }}
          />
        )}
      </Screen>
    );
  }

  return (
    <Screen header={header} isScrollable={false}>
      <Stack style={{ paddingHorizontal: spacing.lg, paddingBottom: spacing.xs }}>
        <HistoryFilters captures={captures} filter={filter} changeFilter={changeFilter} />
      </Stack>
      <HistoryList
        items={items}
        filter={filter}
        refresh={refresh}
        emptyState={
          <EmptyState
            illustration="search"
            {...strings.noMatches}
            action={{ label: strings.noMatches.action, onPress: () => changeFilter(EMPTY_FILTER) }}
          />
        }
      />
    </Screen>
  );
}
