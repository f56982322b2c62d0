import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { hasErrorCode } from '../../services/requestError';
import { Button, type ButtonProps, ErrorBanner } from '../ui';

/** The button of an emailed-code step, with any `error` that no field shows. */
export function StepFooter({ error, ...buttonProps }: ButtonProps & { error: unknown }) {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  return (
    <>
      {!hasErrorCode(error, 'invalid_input') && <ErrorBanner error={error} />}
      {hasErrorCode(error, 'sign_in_expired') ? (
        <Button label="Start again" onPress={() => navigation.popToTop()} />
      ) : (
        <Button disabled={!isOnline} {...buttonProps} />
      )}
    </>
  );
}
