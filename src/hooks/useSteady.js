import { useCallback, useLayoutEffect, useRef } from 'react';

/** A function that never changes and always calls the latest `handler`. */
export function useSteady(handler) {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...values) => latest.current(...values), []);
}
