import { useInvalidate } from '../../hooks/useInvalidate';
import { useServerEvent } from '../../hooks/useSocket';

/** An alert means that a count of new matches, or a favourite's price or status, has changed. */
export function AlertSubscriber() {
  const invalidateSearches = useInvalidate('searches', 'listings');
  useServerEvent('notification.new', ({ notification }) => {
    if (notification.kind === 'alert') invalidateSearches();
  });
  return null;
}
