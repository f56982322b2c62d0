import type { ThreadTarget } from '@quadside/core/chat';
import { useOpenThread } from '../../hooks/chat/useOpenThread';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Button, type ButtonProps } from '../ui';

/** Opens the thread about `target`. It is disabled while offline. */
export function MessageButton({
  target,
  disabled,
  ...buttonProps
}: Partial<ButtonProps> & { target: ThreadTarget }) {
  const openThread = useOpenThread();
  const isOnline = useIsOnline();
  return (
    <Button
      label="Message"
      {...buttonProps}
      disabled={disabled || !isOnline}
      isLoading={openThread.isPending}
      onPress={() => openThread.mutate(target)}
    />
  );
}
