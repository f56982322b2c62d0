import { useIsOnline } from '../../hooks/useIsOnline';
import { Button, type ButtonProps, ErrorBanner } from '../ui';

interface SubmitButtonProps extends ButtonProps {
  /** The error of the last request, or null. */
  error: unknown;
  /** Replaces `label` while offline, in a sheet or a card that has no offline bar above it. */
  offlineLabel?: string;
}

/** The button that sends a form, below the error of its last request. It is disabled while offline. */
export function SubmitButton({
  error,
  label,
  offlineLabel = label,
  disabled,
  ...buttonProps
}: SubmitButtonProps) {
  const isOnline = useIsOnline();
  return (
    <>
      <ErrorBanner error={error} />
      <Button
        {...buttonProps}
        label={isOnline ? label : offlineLabel}
        disabled={disabled || !isOnline}
      />
    </>
  );
}
