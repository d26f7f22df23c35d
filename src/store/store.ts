import {
  combineReducers,
  configureStore,
  createAction,
  type UnknownAction,
} from '@reduxjs/toolkit';

import {persistedReducers, transientReducers} from './reducers';
import {readStoredValue, writeStoredValue} from './storage';

const combinedReducer = combineReducers({
  ...persistedReducers,
  ...transientReducers,
});

export type RootState = ReturnType<typeof combinedReducer>;

const PERSISTED_SLICE_NAMES = Object.keys(
  persistedReducers,
) as (keyof typeof persistedReducers)[];

const replaceState = createAction<RootState>('store/replaceState');

export const store = configureStore({
  reducer: (state: RootState | undefined, action: UnknownAction) =>
    replaceState.match(action)
      ? action.payload
      : combinedReducer(state, action),
  // The development checks stay on, without their warning on a busy machine.
  middleware: getDefaultMiddleware =>
    getDefaultMiddleware({
      immutableCheck: {warnAfter: Infinity},
      serializableCheck: {warnAfter: Infinity},
    }),
});

/** Calls `listener` whenever `selector` returns a new value. */
export function subscribeToState<Value>(
  selector: (state: RootState) => Value,
  listener: (value: Value, previousValue: Value) => void,
): () => void {
  let currentValue = selector(store.getState());
  return store.subscribe(() => {
    const previousValue = currentValue;
    currentValue = selector(store.getState());
    if (currentValue !== previousValue) {
      listener(currentValue, previousValue);
    }
  });
}

/** Resets the store to its defaults, overlaid with the persisted slices. */
export async function restoreStore(): Promise<void> {
  const state = combinedReducer(undefined, {type: 'store/readDefaults'});
  const restoredSlices = await Promise.all(
    PERSISTED_SLICE_NAMES.map(async name => [
      name,
      {...state[name], ...(await readStoredValue<object>(name))},
    ]),
  );
  store.dispatch(
    replaceState({...state, ...Object.fromEntries(restoredSlices)}),
  );
}

/** Saves each persisted slice now and after every change. Returns a stop function. */
export function startStorePersistence(): () => void {
  const stopFunctions = PERSISTED_SLICE_NAMES.map(name => {
    const saveSlice = () => {
      writeStoredValue(name, store.getState()[name]).catch(error =>
        console.warn(`Failed to persist the slice "${name}".`, error),
      );
    };
    saveSlice();
    return subscribeToState(state => state[name], saveSlice);
  });
  return () => stopFunctions.forEach(stop => stop());
}
