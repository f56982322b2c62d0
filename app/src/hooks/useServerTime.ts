import { useEffect, useReducer } from 'react';
import { getServerTime } from '../services/serverClock';

/** Returns the server's current time, and re-renders every `intervalMs`. */
export function useServerTime(intervalMs: number): Date {
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(forceRender, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return getServerTime();
}
