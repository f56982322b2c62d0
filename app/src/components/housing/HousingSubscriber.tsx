import { useEffect, useRef } from 'react';
import { useInvalidate } from '../../hooks/useInvalidate';
import { useServerEvent } from '../../hooks/useSocket';

const REFETCH_DELAY_MS = 500;

/** Refetches housing when it changes. A burst of changes causes one refetch. */
export function HousingSubscriber() {
  const invalidateHousing = useInvalidate('housing');
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useServerEvent('housing.update', () => {
    timer.current ??= setTimeout(() => {
      timer.current = undefined;
      invalidateHousing();
    }, REFETCH_DELAY_MS);
  });
  useEffect(() => () => clearTimeout(timer.current), []);
  return null;
}
