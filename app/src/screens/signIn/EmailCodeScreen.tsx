import { zodResolver } from '@hookform/resolvers/zod';
import {
  EMAIL_CODE_LENGTH,
  EMAIL_CODE_LIFETIME_MINUTES,
  emailCodeSchema,
} from '@quadside/core/signIn';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { applyServerErrors, FormTextField } from '../../components/form';
import { StepFooter } from '../../components/signIn/StepFooter';
import { StepIntro } from '../../components/signIn/StepIntro';
import { Button, Screen, ScrollBody, useToast } from '../../components/ui';
import { useConfirmEmailCode, useSendEmailCode } from '../../hooks/signIn/useEmailCode';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/types';

const formSchema = z.object({ code: emailCodeSchema });

export function EmailCodeScreen({ route }: ScreenProps<'EmailCode'>) {
  const { ticket, email } = route.params;
  const isOnline = useIsOnline();
  const { showSuccess, showError } = useToast();
  const sendCode = useSendEmailCode(ticket);
  const confirmCode = useConfirmEmailCode(ticket);
  const { control, handleSubmit, setError, reset } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: '' },
  });

  const submitCode = handleSubmit(({ code }) =>
    confirmCode.mutate(code, { onError: (error) => applyServerErrors(error, setError) }),
  );

  function resendCode() {
    sendCode.mutate(email, {
      onSuccess() {
        reset();
        showSuccess('We sent a new code');
      },
      onError: showError,
    });
  }

  return (
    <Screen title="Confirm your email" offlineDetail="Reconnect to confirm">
      <ScrollBody
        footer={
          <StepFooter
            label="Confirm"
            error={confirmCode.error}
            isLoading={confirmCode.isPending}
            onPress={submitCode}
          />
        }
      >
        <StepIntro
          icon="mail-unread"
          title="Check your inbox"
          message={`We sent a ${EMAIL_CODE_LENGTH}-digit code to ${email}.`}
        />
        <FormTextField
          control={control}
          name="code"
          label="Code"
          hint={`It works for ${EMAIL_CODE_LIFETIME_MINUTES} minutes. Check your junk folder too.`}
          inputMode="numeric"
          autoComplete="one-time-code"
        />
        <Button
          variant="plain"
          label="Send a new code"
          disabled={!isOnline}
          isLoading={sendCode.isPending}
          onPress={resendCode}
        />
      </ScrollBody>
    </Screen>
  );
}
