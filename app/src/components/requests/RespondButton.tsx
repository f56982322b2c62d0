import type { ItemRequest } from '@quadside/core/requests';
import { MessageButton } from '../chat/MessageButton';

/** Opens the chat that is tied to `request`. */
export function RespondButton({
  request,
  isCompact,
}: {
  request: ItemRequest;
  isCompact?: boolean;
}) {
  return (
    <MessageButton
      target={{ requestId: request.id }}
      label="I have this"
      accessibilityLabel={isCompact ? `I have this: ${request.title}` : undefined}
      icon="hand-right-outline"
      variant={isCompact ? 'tinted' : 'primary'}
      isCompact={isCompact}
    />
  );
}
