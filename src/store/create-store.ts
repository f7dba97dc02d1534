import { combineReducers, configureStore, type Store, type ThunkDispatch, type UnknownAction } from '@reduxjs/toolkit';

import type { WorkflowContext } from '@/workflows/context';

import { api } from './api';
import { backupSlice } from './backup-slice';
import { feedbackSlice } from './feedback-slice';
import { planningReducer } from './planning-slice';

const rootReducer = combineReducers({
  api: api.reducer,
  planning: planningReducer,
  feedback: feedbackSlice.reducer,
  backup: backupSlice.reducer,
});

export type RootState = ReturnType<typeof rootReducer>;
export type StoreDispatch = ThunkDispatch<RootState, WorkflowContext, UnknownAction>;

export function createStore(context: WorkflowContext): Store<RootState> {
  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      // The two development checks walk the whole cache after each action, which stalls a large plan.
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
    // The default waits for an animation frame before each query result is shown.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
  context.repository.subscribe((changedTables) => store.dispatch(api.util.invalidateTags(changedTables)));
  // Loading these now lets the first screen mount with its data instead of a skeleton.
  store.dispatch(api.util.prefetch('projects', ''));
  store.dispatch(api.util.prefetch('isBackupDue', undefined));
  // Most forms need the materials, and this subscription keeps them loaded.
  void store.dispatch(api.endpoints.materials.initiate());
  return store;
}
