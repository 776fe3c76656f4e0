import { startTransition, useEffect, useState } from 'react';
import { useStore } from 'react-redux';
import type { AppState } from '../utils/store/store';

// What is drawn from these hooks never holds up the frame that answers a keystroke, as it still
// can with useDeferredValue.

/** Calls back once the next frame has been drawn. */
export function oncePainted(callback: () => void): void {
  requestAnimationFrame(() => setTimeout(callback));
}

const waiting = new Set<() => void>();

function runWaiting(): void {
  const jobs = [...waiting];
  waiting.clear();
  startTransition(() => jobs.forEach(job => job()));
}

function afterPaint(job: () => void): void {
  if (waiting.size === 0) {
    oncePainted(runWaiting);
  }
  waiting.add(job);
}

/** `value`, one frame late. `first` stands in for it in the very first frame. */
export function useAfterPaint<Value>(value: Value, first = value): Value {
  const [late, setLate] = useState(first);
  useEffect(() => {
    const update = (): void => setLate(value);
    afterPaint(update);
    return () => void waiting.delete(update);
  }, [value]);
  return late;
}

/** A selector's value, one frame late. Its component isn't even called in the frame of a change. */
export function useLateSelector<Value>(select: (state: AppState) => Value): Value {
  const store = useStore<AppState>();
  const [late, setLate] = useState(() => select(store.getState()));
  useEffect(() => {
    const update = (): void => setLate(select(store.getState()));
    const unsubscribe = store.subscribe(() => afterPaint(update));
    afterPaint(update);
    return () => {
      unsubscribe();
      waiting.delete(update);
    };
  }, [select, store]);
  return late;
}
