import type { Photo } from '@quadside/core/media';
import { MAX_STATEMENT_LENGTH, type Order, type StatementInput } from '@quadside/core/orders';
import type { UseMutationResult } from '@tanstack/react-query';
import { type ReactNode, useRef, useState } from 'react';
import {
  type FieldErrors,
  type FieldValues,
  FormProvider,
  useController,
  useFormContext,
  type UseFormReturn,
} from 'react-hook-form';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useIsUploadingPhotos } from '../../hooks/photos/usePhotoUpload';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormRecovery } from '../../hooks/useFormRecovery';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { applyServerErrors, type FieldProps, FormTextField, SubmitButton } from '../form';
import { PhotoField } from '../photos';
import { Banner, type BannerProps, Card, Column, Screen, ScrollBody } from '../ui';

interface OrderFormProps<Values extends FieldValues, Input> {
  title: string;
  notice: BannerProps;
  submitLabel: string;
  form: UseFormReturn<Values, unknown, Input>;
  mutation: UseMutationResult<Order, Error, Input>;
  children: ReactNode;
}

/** The frame of a screen that submits one form about an order, then goes back to it. */
export function OrderForm<Values extends FieldValues, Input>({
  title,
  notice,
  submitLabel,
  form,
  mutation,
  children,
}: OrderFormProps<Values, Input>) {
  const navigation = useAppNavigation();
  const isUploading = useIsUploadingPhotos();
  const markSaved = useDiscardGuard(form.formState.isDirty);
  // The form holds only the ids of its photos, which are not enough to show them again.
  useFormRecovery(form, 'photoIds');
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

  function sendInput(input: Input) {
    mutation.mutate(input, {
      onSuccess() {
        markSaved();
        navigation.goBack();
      },
      onError: (error) => applyServerErrors(error, form.setError),
    });
  }

  // An invalid text field takes focus, which reveals it. The photo field is last and cannot.
  function scrollToPhotoError({ photoIds, ...otherErrors }: FieldErrors<Values>) {
    if (photoIds && Object.keys(otherErrors).length === 0) scrollRef.current?.scrollToEnd();
  }

  const footer = (
    <SubmitButton
      error={mutation.error}
      label={isUploading ? 'Uploading photos' : submitLabel}
      isLoading={mutation.isPending || isUploading}
      onPress={() => form.handleSubmit(sendInput, scrollToPhotoError)()}
    />
  );

  return (
    <Screen title={title} offlineDetail="Reconnect to send this">
      <ScrollBody ref={scrollRef} footer={footer}>
        <Banner {...notice} />
        <Card>
          <Column gap="lg">
            <FormProvider {...form}>{children}</FormProvider>
          </Column>
        </Card>
      </ScrollBody>
    </Screen>
  );
}

/** The `text` field of an `OrderForm`. */
export function StatementField({ placeholder }: { placeholder: string }) {
  const { control } = useFormContext<StatementInput>();
  return (
    <FormTextField
      control={control}
      name="text"
      label="What happened?"
      hint={`The other person and a moderator read this. Up to ${MAX_STATEMENT_LENGTH} characters.`}
      placeholder={placeholder}
      multiline
    />
  );
}

/** The `photoIds` field of an `OrderForm`. */
export function EvidencePhotoField(props: FieldProps) {
  const { field, fieldState } = useController<StatementInput, 'photoIds'>({ name: 'photoIds' });
  const [photos, setPhotos] = useState<Photo[]>([]);

  function handleChange(newPhotos: Photo[]) {
    setPhotos(newPhotos);
    field.onChange(newPhotos.map(({ id }) => id));
  }

  return (
    <PhotoField
      visibility="private"
      hint="Only the two of you and moderators can see them."
      photos={photos}
      onChange={handleChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
