import {
  combineReducers,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Syncer } from '../api/sync/Syncer';
import type { DeviceRecords } from '../storage/DeviceRecords';
import { persistedReducer } from './persisted';
import { recordsReducer } from './records/reducer';
import { sessionSlice } from './session/slice';

const reducer = combineReducers({
  session: sessionSlice.reducer,
  records: recordsReducer,
  persisted: persistedReducer,
});

/** What is running for the open account, which only thunks reach. */
export interface Running {
  account: { deviceRecords: DeviceRecords; syncer: Syncer; token: string } | null;
  stops: (() => unknown)[];
  subscribe: Store['subscribe'];
}

export type AppState = ReturnType<typeof reducer>;
export type AppThunk<Result> = ThunkAction<Result, AppState, Running, UnknownAction>;
export type AppDispatch = ThunkDispatch<AppState, Running, UnknownAction>;
export type AppStore = Store<AppState> & { dispatch: AppDispatch };

export function createStore(): AppStore {
  const running: Running = {
    account: null,
    stops: [],
    subscribe: listener => store.subscribe(listener),
  };
  const store: AppStore = configureStore({
    reducer,
    // Both checks walk every record on every action.
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: running },
        immutableCheck: false,
        serializableCheck: false,
      }),
    devTools: false,
  });
  return store;
}
