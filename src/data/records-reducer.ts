import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import {
  applyChanges,
  EMPTY_COLLECTIONS,
  type Collections,
  type RecordChange,
} from './collections';
import { signedOut } from './session-slice';

export const recordsChanged = createAction<RecordChange[]>('records/changed');

/** A plain reducer rather than a slice: the collections are already immutable, so Immer has no job. */
export function recordsReducer(
  state: Collections | undefined = EMPTY_COLLECTIONS,
  action: UnknownAction,
): Collections {
  if (recordsChanged.match(action)) return applyChanges(state, action.payload);
  if (signedOut.match(action)) return EMPTY_COLLECTIONS;
  return state;
}
