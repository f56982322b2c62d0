import { useEffect, useRef } from 'react';
import { useInvalidate } from '../../hooks/useInvalidate';
import { useServerEvent } from '../../hooks/useSocket';

const REFETCH_DELAY_MS = 500;

/** Keeps the map live. A burst of changes causes one refetch. */
export function HousingSubscriber() {
  const invalidate = useInvalidate('housing');
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useServerEvent('housing.update', () => {
    timer.current ??= setTimeout(() => {
      timer.current = undefined;
      invalidate();
    }, REFETCH_DELAY_MS);
  });
  useEffect(() => () => clearTimeout(timer.current), []);
  return null;
}
