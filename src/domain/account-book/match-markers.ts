import { TRANSACTION_TYPES, type TransactionType } from '@/domain/records';

import type { Transaction } from './transaction';

/** What the markers in SourceIds tell other phones about a receipt that has no alert. */
export interface MatchState {
  /** The suggested alert, and the type that the receipt has once the user has chosen. */
  pending: { alertId: string; type: TransactionType } | null;
  /** The alerts that the user said are a different purchase. */
  rejectedIds: string[];
}

// The server's `match_markers.py` has the same prefixes.
const PENDING_PREFIX = 'pending:';
const REJECTED_PREFIX = 'separate:';
/** Tells the user's exclusion from a pending row in spreadsheet format 1, which has no marker. */
const EXCLUDED_MARKER = 'excluded:user';

export function isMatchMarker(sourceId: string): boolean {
  return (
    sourceId.startsWith(PENDING_PREFIX) ||
    sourceId.startsWith(REJECTED_PREFIX) ||
    sourceId === EXCLUDED_MARKER
  );
}

export function formatMatchMarkers({ receipt, alert, type }: Transaction): string[] {
  if (!receipt || alert) return [];
  const rejections = receipt.rejectedIds.map((id) => `${REJECTED_PREFIX}${id}`);
  if (type === 'excluded') return [EXCLUDED_MARKER, ...rejections];
  if (receipt.link) return [`${PENDING_PREFIX}${type}:${receipt.link.partnerId}`, ...rejections];
  return rejections;
}

function getMarkerValues(sourceIds: readonly string[], prefix: string): string[] {
  return sourceIds.filter((id) => id.startsWith(prefix)).map((id) => id.slice(prefix.length));
}

export function parseMatchMarkers(sourceIds: readonly string[]): MatchState {
  const [typeName, alertId] = getMarkerValues(sourceIds, PENDING_PREFIX)[0]?.split(':') ?? [];
  const type = TRANSACTION_TYPES.find((candidate) => candidate === typeName);
  return {
    pending: type && alertId ? { alertId, type } : null,
    rejectedIds: getMarkerValues(sourceIds, REJECTED_PREFIX),
  };
}
