import {
  combineReducers,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { keptSlice } from './keptSlice';
import { recordsSlice } from './recordsSlice';

const reducer = combineReducers({ records: recordsSlice.reducer, kept: keptSlice.reducer });

export type AppState = ReturnType<typeof reducer>;
export type AppThunk<Result> = ThunkAction<Result, AppState, undefined, UnknownAction>;
export type AppStore = ReturnType<typeof configureStore<AppState>>;

export function createStore(): AppStore {
  return configureStore({ reducer });
}

export const useAppSelector = useSelector.withTypes<AppState>();
export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
