import { combineReducers, configureStore, type Store } from '@reduxjs/toolkit';

import { draftsSlice } from './drafts-slice';
import { exportSlice } from './export-slice';
import { permissionsSlice } from './permissions-slice';
import { recordsReducer } from './records-reducer';
import { sessionSlice } from './session-slice';
import { syncPassesSlice } from './sync-passes-slice';
import { syncSlice } from './sync-slice';

const rootReducer = combineReducers({
  drafts: draftsSlice.reducer,
  exportJob: exportSlice.reducer,
  permissions: permissionsSlice.reducer,
  records: recordsReducer,
  session: sessionSlice.reducer,
  sync: syncSlice.reducer,
  syncPasses: syncPassesSlice.reducer,
});

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = Store<RootState>;

export function createStore(): AppStore {
  return configureStore({
    reducer: rootReducer,
    // Both checks walk every record on every action, and the collections are not plain objects.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
}
