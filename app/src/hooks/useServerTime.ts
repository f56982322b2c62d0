import { useIsFocused } from '@react-navigation/native';
import { useEffect, useReducer } from 'react';
import { getServerTime } from '../services/serverClock';

/** Returns the server's current time, and re-renders every `intervalMs` while the screen has focus. */
export function useServerTime(intervalMs: number): Date {
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return;
    const timer = setInterval(forceRender, intervalMs);
    return () => clearInterval(timer);
  }, [isFocused, intervalMs]);

  return getServerTime();
}
