import { ApiError } from '@/api';
import {
  readingPauseChanged,
  selectDrafts,
  selectReadingPause,
  type ReadingPause,
} from '@/data/drafts-slice';
import type { Draft } from '@/domain/records';

import type { AccountContext } from '../context';
import { getErrorCode, reportUnexpectedError, runUnattended, type FailureCode } from '../errors';
import { CONVERSION_FAILED, convertImages, needsConversion } from './convert';
import { lockImages, updateDraft } from './draft-records';
import { isSameDocument, readDraft } from './read';

const DEFAULT_PAUSE_MS = 15_000;

/** These failures would hit every draft alike, so they stop the queue and fail no draft. */
const PAUSES_BY_CODE: Partial<Record<FailureCode, ReadingPause>> = {
  unreachable: 'offline',
  extraction_busy: 'busy',
  rate_limited: 'busy',
  service_unavailable: 'busy',
  unauthenticated: 'signInExpired',
  storage_full: 'storageFull',
};

/** Each account has at most one timer that ends its pause. */
const resumeTimers = new WeakMap<AccountContext, ReturnType<typeof setTimeout>>();

function pauseReading(account: AccountContext, pause: ReadingPause, error: unknown): void {
  account.store.dispatch(readingPauseChanged(pause));
  // Signing in again resumes the drafts; until then every request would fail.
  if (pause === 'signInExpired') return;
  const delayMs = (error instanceof ApiError && error.retryAfterMs) || DEFAULT_PAUSE_MS;
  if (!resumeTimers.has(account)) {
    account.signal.addEventListener('abort', () => clearTimeout(resumeTimers.get(account)));
  }
  clearTimeout(resumeTimers.get(account));
  const timer = setTimeout(() => runUnattended(account.device, resumeDrafts(account)), delayMs);
  resumeTimers.set(account, timer);
}

/** The open draft comes first. Conversion needs no network, so it goes on during a pause. */
function findNextDraft({ store, signal }: AccountContext): Draft | undefined {
  // After a sign-out the store can hold another account's drafts.
  if (signal.aborted) return undefined;
  const state = store.getState();
  const isPaused = selectReadingPause(state) !== null;
  const pendingDrafts = selectDrafts(state).filter(
    (draft) => draft.status === 'extracting' && (!isPaused || needsConversion(draft)),
  );
  return pendingDrafts.find(({ id }) => id === state.drafts.openDraftId) ?? pendingDrafts[0];
}

async function failDraft(account: AccountContext, draft: Draft, error: string): Promise<void> {
  await updateDraft(account, draft.id, (current) =>
    isSameDocument(current, draft) ? { status: 'draft', error } : {},
  );
}

/** Runs the next step of `draft`: its conversion, or else its upload and extraction. */
async function advanceDraft(account: AccountContext, draft: Draft): Promise<void> {
  try {
    if (!needsConversion(draft)) {
      await readDraft(account, draft);
    } else if (!(await lockImages(account, () => convertImages(account, draft.id)))) {
      await failDraft(account, draft, CONVERSION_FAILED);
    }
  } catch (error) {
    const code = getErrorCode(error);
    if (account.signal.aborted || code in PAUSES_BY_CODE) throw error;
    reportUnexpectedError(account.device, error);
    await failDraft(account, draft, code);
  }
}

async function runQueue(account: AccountContext): Promise<void> {
  for (let draft = findNextDraft(account); draft; draft = findNextDraft(account)) {
    try {
      await advanceDraft(account, draft);
    } catch (error) {
      const pause = PAUSES_BY_CODE[getErrorCode(error)];
      if (!pause || account.signal.aborted) throw error;
      pauseReading(account, pause, error);
      // Conversions would fail too.
      if (pause === 'storageFull') return;
    }
  }
}

function enterQueue(account: AccountContext): Promise<void> {
  return account.getMutex('draftQueue').runExclusive(() => runQueue(account));
}

/** Ends a pause and works through the pending drafts. Resolves once none is left or it pauses again. */
export async function resumeDrafts(account: AccountContext): Promise<void> {
  if (account.signal.aborted) return;
  clearTimeout(resumeTimers.get(account));
  account.store.dispatch(readingPauseChanged(null));
  await enterQueue(account);
}

/** Starts the queue without waiting for it. A pause stays, so a batch cannot flood a busy server. */
export function startReading(account: AccountContext): void {
  void runUnattended(account.device, enterQueue(account));
}
