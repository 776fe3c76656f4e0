import { startTransition, useEffect, useState } from 'react';

/**
 * `value`, one frame late. What is drawn from it never holds up the frame that answers a keystroke,
 * as it still can with useDeferredValue. `first` stands in for it in the very first frame.
 */
export function useAfterPaint<Value>(value: Value, first = value): Value {
  const [late, setLate] = useState(first);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const frame = requestAnimationFrame(
      () => (timer = setTimeout(() => startTransition(() => setLate(value)))),
    );
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [value]);
  return late;
}
