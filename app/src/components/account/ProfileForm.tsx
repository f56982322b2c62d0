import { zodResolver } from '@hookform/resolvers/zod';
import { profileSetupSchema } from '@quadside/core/accounts';
import { photoSchema } from '@quadside/core/media';
import { useRef } from 'react';
import { Controller, type FieldErrors, useForm, useWatch } from 'react-hook-form';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import type { z } from 'zod';
import { useSaveProfile } from '../../hooks/account/useSaveProfile';
import { useIsUploadingPhotos } from '../../hooks/photos/usePhotoUpload';
import { useAccount } from '../../hooks/useAccount';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { applyServerErrors, FormTextField, SubmitButton } from '../form';
import { Card, ListRow, RowGroup, ScrollBody } from '../ui';
import { AvatarField } from './AvatarField';
import { RulesAgreement } from './RulesAgreement';

const formSchema = profileSetupSchema
  .omit({ photoId: true })
  .extend({ photo: photoSchema.nullable() });

type FormValues = z.infer<typeof formSchema>;

/** The body of Profile setup and of Edit profile. Only setup asks to accept the rules. */
export function ProfileForm({ submitLabel, onSaved }: { submitLabel: string; onSaved?(): void }) {
  const account = useAccount();
  const isUploading = useIsUploadingPhotos();
  const saveProfile = useSaveProfile();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      displayName: account.displayName,
      programme: account.programme ?? '',
      photo: account.photo,
      acceptsRules: account.hasProfile,
    },
  });
  const displayName = useWatch({ control, name: 'displayName' });
  const markSaved = useDiscardGuard(formState.isDirty);

  function saveValues({ photo, ...values }: FormValues) {
    saveProfile.mutate(
      { ...values, photoId: photo?.id ?? null },
      {
        onSuccess() {
          markSaved();
          onSaved?.();
        },
        onError: (error) => applyServerErrors(error, setError),
      },
    );
  }

  // An invalid text field scrolls into view by taking focus, which the checkbox cannot do.
  function scrollToAgreementError(errors: FieldErrors<FormValues>) {
    if (!errors.displayName && !errors.programme) scrollRef.current?.scrollToEnd();
  }

  const footer = (
    <SubmitButton
      error={saveProfile.error}
      label={submitLabel}
      disabled={isUploading}
      isLoading={saveProfile.isPending}
      onPress={() => handleSubmit(saveValues, scrollToAgreementError)()}
    />
  );

  return (
    <ScrollBody ref={scrollRef} footer={footer}>
      <Controller
        control={control}
        name="photo"
        render={({ field }) => (
          <AvatarField displayName={displayName} photo={field.value} onChange={field.onChange} />
        )}
      />
      <Card>
        <FormTextField
          control={control}
          name="displayName"
          label="Display name"
          autoComplete="name"
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name="programme"
          label="Programme (optional)"
          placeholder="Engineering, Nursing, History…"
          autoCapitalize="words"
        />
      </Card>
      {account.hasProfile ? (
        <RowGroup>
          <ListRow
            icon="lock-closed-outline"
            tone="muted"
            title={account.email}
            subtitle="Set by your school. Only you see it."
          />
        </RowGroup>
      ) : (
        <Controller
          control={control}
          name="acceptsRules"
          render={({ field, fieldState }) => (
            <RulesAgreement
              isChecked={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      )}
    </ScrollBody>
  );
}
