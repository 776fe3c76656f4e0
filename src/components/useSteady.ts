import { useCallback, useLayoutEffect, useRef } from 'react';

/** A handler that keeps its identity and always runs the latest version, so that a memoised child isn't redrawn. */
export function useSteady<Given extends unknown[]>(
  handler: (...given: Given) => void,
): (...given: Given) => void {
  const latest = useRef(handler);
  useLayoutEffect(() => void (latest.current = handler));
  return useCallback((...given) => latest.current(...given), []);
}
