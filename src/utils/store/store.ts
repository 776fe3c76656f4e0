import {
  combineReducers,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import type { Ledger } from '../services/ledger/Ledger';
import type { Syncer } from '../services/sync/Syncer';
import { keptReducer } from './keptReducer';
import { ledgerReducer } from './ledgerReducer';
import { sessionSlice } from './sessionSlice';

const reducer = combineReducers({
  session: sessionSlice.reducer,
  ledger: ledgerReducer,
  kept: keptReducer,
});

/** What is running for the open account, which only thunks reach. */
export interface Running {
  account: { ledger: Ledger; syncer: Syncer; token: string } | null;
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

export const useAppSelector = useSelector.withTypes<AppState>();
export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
