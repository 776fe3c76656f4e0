import {
  combineReducers,
  configureStore,
  createListenerMiddleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { DeviceRecords } from '../storage/DeviceRecords';
import { billingReducer } from './billing/slice';
import { addCalculatorListeners } from './calculator/listeners';
import { addPersistedListeners, persistedReducer } from './persistedStorage';
import { recordsReducer } from './records/reducer';
import { addSyncListeners, syncReducer } from './records/sync';
import { addSessionListeners, sessionReducer } from './session/slice';
import { weatherReducer } from './weather/request';
import { addYearListeners } from './year/myYear';

const reducer = combineReducers({
  session: sessionReducer,
  billing: billingReducer,
  records: recordsReducer,
  sync: syncReducer,
  persisted: persistedReducer,
  weather: weatherReducer,
});

/** The open account's live objects, which only thunks and listeners reach. */
export interface Running {
  account: { deviceRecords: DeviceRecords; sync(): Promise<void> } | null;
}

export type AppState = ReturnType<typeof reducer>;
export type AppThunk<Result> = ThunkAction<Result, AppState, Running, UnknownAction>;
export type AppDispatch = ThunkDispatch<AppState, Running, UnknownAction>;
export type AppStore = Store<AppState> & { dispatch: AppDispatch };
export type AppStartListening = TypedStartListening<AppState, AppDispatch, Running>;

export function createStore(): AppStore {
  const running: Running = { account: null };
  const listeners = createListenerMiddleware<AppState, AppDispatch, Running>({ extra: running });
  addPersistedListeners(listeners.startListening);
  addSessionListeners(listeners.startListening);
  addSyncListeners(listeners.startListening);
  addCalculatorListeners(listeners.startListening);
  addYearListeners(listeners.startListening);
  return configureStore({
    reducer,
    // Both checks walk every record on every action.
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: running },
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
    devTools: false,
  });
}
