import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { Day } from '../../types/records/fields';
import { deviceDay } from '../base/dates';

const TICK_MS = 60_000;

function useClock<Value>(read: (now: number) => Value): Value {
  const [value, setValue] = useState(() => read(Date.now()));
  useEffect(() => {
    const tick = (): void => setValue(read(Date.now()));
    const timer = setInterval(tick, TICK_MS);
    const foreground = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      foreground.remove();
    };
  }, [read]);
  return value;
}

/** The time, renewed each minute and on return to the app. Rules take it as an argument. */
export function useNow(): number {
  return useClock(Number);
}

export function useToday(): Day {
  return useClock(deviceDay);
}
