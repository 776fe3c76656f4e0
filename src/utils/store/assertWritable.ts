import type { Change } from '../../types/records';
import type { AppState } from './store';

export function assertPro(_state: AppState, _now: number): void {}

export function assertWritable(_state: AppState, _changes: readonly Change[], _now: number): void {}
