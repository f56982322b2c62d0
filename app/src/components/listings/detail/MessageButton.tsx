import { useOpenThread } from '../../../hooks/chat/useOpenThread';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { Button } from '../../ui';

export function MessageButton({ listingId }: { listingId: string }) {
  const openThread = useOpenThread();
  const isOnline = useIsOnline();
  return (
    <Button
      variant="secondary"
      label="Message"
      disabled={!isOnline}
      isLoading={openThread.isPending}
      onPress={() => openThread.mutate({ listingId })}
    />
  );
}
