import { useIsOnline } from '../../hooks/useIsOnline';
import { hasErrorCode } from '../../services/requestError';
import { Button, ErrorBanner } from '../ui';

interface SheetSubmitProps {
  label: string;
  mutation: { isPending: boolean; error: unknown };
  onPress(): unknown;
}

/** The footer of the offer and meet-up sheets. A field error shows at its field instead. */
export function SheetSubmit({ label, mutation, onPress }: SheetSubmitProps) {
  const isOnline = useIsOnline();
  return (
    <>
      {!hasErrorCode(mutation.error, 'invalid_input') && <ErrorBanner error={mutation.error} />}
      <Button
        label={isOnline ? label : 'Reconnect to send'}
        disabled={!isOnline}
        isLoading={mutation.isPending}
        onPress={onPress}
      />
    </>
  );
}
