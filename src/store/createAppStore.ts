import { combineReducers, configureStore, type Store } from '@reduxjs/toolkit';
import { maintainCodeIndex } from './catalog/codeIndex';
import { catalogReducer } from './catalog/slice';
import { connectivityReducer } from './connectivity';
import { draftsReducer } from './drafts/slice';
import { lockReducer } from './lock';

const rootReducer = combineReducers({
  catalog: catalogReducer,
  connectivity: connectivityReducer,
  drafts: draftsReducer,
  lock: lockReducer,
});

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = Store<RootState>;

/** Creates the state of one signed-in user. It is discarded at sign-out. */
export function createAppStore(): AppStore {
  const store = configureStore({
    reducer: rootReducer,
    // Both development checks would walk the whole catalog on each action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
  maintainCodeIndex(store);
  return store;
}
