import { SIGN_IN_REFUSALS, signInRefusalSchema } from '@quadside/core/signIn';
import { SubmitButton } from '../../components/form';
import { StepIntro } from '../../components/signIn/StepIntro';
import { ListRow, RowGroup, Screen, ScrollBody } from '../../components/ui';
import { useSignIn } from '../../hooks/signIn/useSignIn';
import type { ScreenProps } from '../../navigation/types';
import { hasErrorCode } from '../../services/requestError';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>) {
  const { campus } = route.params;
  const { continueSignIn, isPending, error } = useSignIn({ navigation, route });
  const refusal = signInRefusalSchema.options.find((code) => hasErrorCode(error, code));
  const domainList = campus.emailDomains.map((domain) => `@${domain}`).join(' or ');

  const footer = (
    <SubmitButton
      error={refusal ? null : error}
      label={error ? 'Try again' : 'Sign in with your school'}
      isLoading={isPending}
      onPress={continueSignIn}
    />
  );

  return (
    <Screen title="Sign in" offlineDetail="Reconnect to sign in">
      <ScrollBody footer={footer}>
        {refusal ? (
          <>
            <StepIntro
              icon="alert-circle"
              tone="warning"
              title={SIGN_IN_REFUSALS[refusal].title}
              message={SIGN_IN_REFUSALS[refusal].advice}
            />
            <RowGroup>
              <ListRow
                icon="school-outline"
                title="Choose another campus"
                onPress={navigation.goBack}
              />
              <ListRow
                icon="mail-outline"
                title="Contact us"
                onPress={() => navigation.navigate('Contact')}
              />
            </RowGroup>
          </>
        ) : (
          <>
            <StepIntro
              icon="school"
              title={campus.name}
              message={`Use your ${domainList} account.`}
            />
            <RowGroup>
              <ListRow
                icon="people-outline"
                tone="good"
                title="Students only"
                subtitle="Every member has a school account."
              />
              <ListRow
                icon="lock-closed-outline"
                tone="good"
                title="We never see your password"
                subtitle="You type it on your school's own page."
              />
              <ListRow
                icon="eye-off-outline"
                tone="good"
                title="Your email stays private"
                subtitle="Others see only your display name."
              />
            </RowGroup>
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
