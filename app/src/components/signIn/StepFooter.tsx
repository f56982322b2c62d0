import { useAppNavigation } from '../../navigation/useAppNavigation';
import { hasErrorCode } from '../../services/requestError';
import { omitFieldError, SubmitButton } from '../form';
import type { ButtonProps } from '../ui';

/** The button of an emailed-code step, with any `error` that no field shows. */
export function StepFooter({ error, ...buttonProps }: ButtonProps & { error: unknown }) {
  const navigation = useAppNavigation();
  if (hasErrorCode(error, 'sign_in_expired'))
    return <SubmitButton label="Start again" error={error} onPress={() => navigation.popToTop()} />;
  return <SubmitButton {...buttonProps} error={omitFieldError(error)} />;
}
