import { combineReducers, configureStore, type Store } from '@reduxjs/toolkit';

import { preferencesSlice } from './preferencesSlice';
import { queueReducer } from './queueSlice';
import { sessionSlice } from './sessionSlice';
import { syncSlice } from './syncSlice';
import { todaySlice } from './todaySlice';

const rootReducer = combineReducers({
  session: sessionSlice.reducer,
  queue: queueReducer,
  sync: syncSlice.reducer,
  preferences: preferencesSlice.reducer,
  today: todaySlice.reducer,
});

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = Store<RootState>;

export function createAppStore(): AppStore {
  return configureStore({
    reducer: rootReducer,
    // These development checks walk the whole state on every action, which is too slow for a long queue.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
}
