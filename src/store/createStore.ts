import {
  configureStore,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { ServiceContext, Topic } from '../services/context';
import { serviceApi } from './serviceApi';

type AppStore = Store & {
  dispatch: ThunkDispatch<unknown, ServiceContext, UnknownAction>;
};

export function createStore(context: ServiceContext): AppStore {
  return configureStore({
    reducer: { [serviceApi.reducerPath]: serviceApi.reducer },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // RTK Query is the only writer of this state.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(serviceApi.middleware),
    devTools: false,
  });
}

/** Reloads each topic that a service changes. Returns the unsubscribe function. */
export function reloadOnChange(
  store: AppStore,
  { events }: ServiceContext,
): () => void {
  async function reloadTopics(topics: readonly Topic[]): Promise<void> {
    // A running query ignores invalidation and may have read the old rows.
    await Promise.all(store.dispatch(serviceApi.util.getRunningQueriesThunk()));
    store.dispatch(serviceApi.util.invalidateTags([...topics]));
  }

  events.on('change', reloadTopics);
  return () => events.off('change', reloadTopics);
}
