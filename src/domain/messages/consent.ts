import type { ConsentPeriod, MessageFilter } from '@/domain/records';

import { matchesFilter, type MaskedMessage } from './filter';

/** A message from before the oldest kept period counts as not consented. */
const MAX_PERIOD_COUNT = 50;

interface ConsentContext {
  /** Epoch milliseconds. */
  now: number;
  region: string | null;
}

export function appendPeriod(periods: ConsentPeriod[], period: ConsentPeriod): ConsentPeriod[] {
  return [...periods, period].slice(-MAX_PERIOD_COUNT);
}

/** Null while message sync is off. */
export function getCurrentFilter(periods: ConsentPeriod[]): MessageFilter | null {
  return periods.at(-1)?.filter ?? null;
}

/** The period in which `message` arrived; undefined if that is unknown. */
function findArrivalPeriod(
  { rowId, receivedAt }: MaskedMessage,
  periods: ConsentPeriod[],
  now: number,
): ConsentPeriod | undefined {
  for (const period of [...periods].reverse()) {
    if (receivedAt >= period.startedAt && !period.futureTimestamps.includes(receivedAt)) {
      return period;
    }
    if (rowId > period.lastRowId) {
      // It entered the inbox during this period with an earlier date. Either the clock was set
      // back, or it is an old message that a backup restored.
      return now < period.startedAt ? period : undefined;
    }
  }
  return undefined;
}

export function wasConsentedOnArrival(
  message: MaskedMessage,
  periods: ConsentPeriod[],
  { now, region }: ConsentContext,
): boolean {
  const filter = findArrivalPeriod(message, periods, now)?.filter;
  return filter ? matchesFilter(message, filter, region) : false;
}

/** True if both the filter in force when `message` arrived and the current one let it through. */
export function isConsented(
  message: MaskedMessage,
  periods: ConsentPeriod[],
  context: ConsentContext,
): boolean {
  const currentFilter = getCurrentFilter(periods);
  return (
    currentFilter !== null &&
    wasConsentedOnArrival(message, periods, context) &&
    matchesFilter(message, currentFilter, context.region)
  );
}
