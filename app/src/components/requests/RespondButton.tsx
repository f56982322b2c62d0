import type { ItemRequest } from '@quadside/core/requests';
import { useOpenThread } from '../../hooks/chat/useOpenThread';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Button } from '../ui';

/** Opens the chat that is tied to `request`. */
export function RespondButton({
  request,
  isCompact,
}: {
  request: ItemRequest;
  isCompact?: boolean;
}) {
  const openThread = useOpenThread();
  const isOnline = useIsOnline();
  return (
    <Button
      label="I have this"
      accessibilityLabel={isCompact ? `I have this: ${request.title}` : undefined}
      icon="hand-right-outline"
      variant={isCompact ? 'tinted' : 'primary'}
      isCompact={isCompact}
      isLoading={openThread.isPending}
      disabled={!isOnline}
      onPress={() => openThread.mutate({ requestId: request.id })}
    />
  );
}
