import { useMemo, useState } from 'react';

import { selectDrafts } from '@/data/drafts-slice';
import { selectAccountState, selectCaptures } from '@/data/selectors';
import { useAnnouncement } from '@/design-system';
import type { Capture, Draft } from '@/domain/records';
import {
  EMPTY_FILTER,
  filterCaptures,
  insertDayHeaders,
  isFilterEmpty,
  type CaptureFilter,
  type DayListItem,
} from '@/domain/search';
import { useAppSelector } from '@/hooks';
import { historyStrings } from '@/strings/history';

export type HistoryItem =
  | DayListItem
  | { type: 'draftHeader'; id: 'draftHeader' }
  | { type: 'draft'; id: string; draft: Draft };

export interface History {
  captures: Capture[];
  items: HistoryItem[];
  caption: string | undefined;
  filter: CaptureFilter;
  isFiltered: boolean;
  /** The first read of the spreadsheet on this phone is running. */
  isRestoring: boolean;
  changeFilter: (change: Partial<CaptureFilter>) => void;
}

function listDraftItems(drafts: Draft[]): HistoryItem[] {
  if (drafts.length === 0) return [];
  return [
    { type: 'draftHeader', id: 'draftHeader' },
    ...drafts.map((draft): HistoryItem => ({ type: 'draft', id: draft.id, draft })),
  ];
}

export function useHistory(): History {
  const captures = useAppSelector(selectCaptures);
  const drafts = useAppSelector(selectDrafts);
  const isRestoring = useAppSelector(
    (state) => state.sync.isRefreshing && selectAccountState(state).lastRefreshAt === null,
  );
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const isFiltered = !isFilterEmpty(filter);

  // Not deferred: FlashList updates its layout during render and breaks if React interrupts one.
  const matches = useMemo(() => filterCaptures(captures, filter), [captures, filter]);
  const items = useMemo(
    () => [...listDraftItems(isFiltered ? [] : drafts), ...insertDayHeaders(matches)],
    [drafts, isFiltered, matches],
  );

  function getCaption(): string | undefined {
    if (isRestoring) return historyStrings.restoring;
    if (isFiltered) return historyStrings.getMatchCount(matches.length, captures.length);
    return captures.length > 0 ? historyStrings.getCaptureCount(captures.length) : undefined;
  }

  const caption = getCaption();
  useAnnouncement(isFiltered ? caption : null);

  return {
    captures,
    items,
    caption,
    filter,
    isFiltered,
    isRestoring,
    changeFilter: (change) => setFilter((current) => ({ ...current, ...change })),
  };
}
