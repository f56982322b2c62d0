import { zodResolver } from '@hookform/resolvers/zod';
import { emailAddressSchema } from '@quadside/core/signIn';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { applyServerErrors, FormTextField } from '../../components/form';
import { StepFooter } from '../../components/signIn/StepFooter';
import { StepIntro } from '../../components/signIn/StepIntro';
import { Screen, ScrollBody } from '../../components/ui';
import { useSendEmailCode } from '../../hooks/signIn/useEmailCode';
import type { ScreenProps } from '../../navigation/types';

const formSchema = z.object({ email: emailAddressSchema });

export function EmailAddressScreen({ navigation, route }: ScreenProps<'EmailAddress'>) {
  const { ticket, campus } = route.params;
  const sendCode = useSendEmailCode(ticket);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: '' },
  });

  const submitAddress = handleSubmit(({ email }) =>
    sendCode.mutate(email, {
      onSuccess: () => navigation.navigate('EmailCode', { ticket, email }),
      onError: (error) => applyServerErrors(error, setError),
    }),
  );

  return (
    <Screen title="Confirm your email" offlineDetail="Reconnect to get a code">
      <ScrollBody
        footer={
          <StepFooter
            label="Email me a code"
            error={sendCode.error}
            isLoading={sendCode.isPending}
            onPress={submitAddress}
          />
        }
      >
        <StepIntro
          icon="at"
          title="What's your student email?"
          message={`${campus.name} signed you in without sharing it. We need it for your receipts.`}
        />
        <FormTextField
          control={control}
          name="email"
          label="Student email"
          placeholder={`you@${campus.emailDomains[0]}`}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </ScrollBody>
    </Screen>
  );
}
