import { useSyncExternalStore } from 'react';

import { toIsoDate, type IsoDate } from '@/domain/dates';

import { useDevice } from './app-context';

/** The local date, read again whenever the app returns to the foreground. */
export function useToday(): IsoDate {
  const { appState } = useDevice();
  return useSyncExternalStore(appState.subscribe, () => toIsoDate(Date.now()));
}
