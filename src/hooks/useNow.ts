import {useEffect, useReducer} from 'react';

/** Returns the current time, and renders again whenever it reaches a multiple of `intervalMs`. */
export function useNow(getNowMs: () => number, intervalMs: number): number {
  const [, requestRender] = useReducer(
    (renderCount: number) => renderCount + 1,
    0,
  );
  const nowMs = getNowMs();
  useEffect(() => {
    const timer = setTimeout(
      requestRender,
      intervalMs - (getNowMs() % intervalMs),
    );
    return () => clearTimeout(timer);
  });
  return nowMs;
}
