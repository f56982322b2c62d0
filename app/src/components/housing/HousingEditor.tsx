import { zodResolver } from '@hookform/resolvers/zod';
import {
  type Housing,
  HOUSING_KIND_LABELS,
  HOUSING_KINDS,
  type HousingInput,
  MAX_BEDROOM_COUNT,
} from '@quadside/core/housing';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { Controller, FormProvider, useForm } from 'react-hook-form';
import { useSaveHousing } from '../../hooks/housing/useHousingMutations';
import { useIsUploadingPhotos } from '../../hooks/photos/usePhotoUpload';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormRecovery } from '../../hooks/useFormRecovery';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import {
  applyServerErrors,
  FormChoiceField,
  FormTextField,
  omitFieldError,
  PRICE_INPUT_PROPS,
  StepperField,
  SubmitButton,
} from '../form';
import { PhotoField } from '../photos';
import { Banner, Card, Row, ScrollBody, SectionTitle, Text, Toggle, useToast } from '../ui';
import { AddressField } from './AddressField';
import {
  EMPTY_HOUSING_FORM,
  FORM_FIELD_BY_REQUEST_FIELD,
  housingFormSchema,
  toHousingFormValues,
} from './housingForm';
import { PeriodFields } from './PeriodFields';

/** Edits `housing`, or publishes a new post when it is omitted. */
export function HousingEditor({ housing }: { housing?: Housing }) {
  const navigation = useAppNavigation();
  const toast = useToast();
  const isUploading = useIsUploadingPhotos();
  const [housingId] = useState(() => housing?.id ?? randomUUID());
  const save = useSaveHousing(housingId);
  const form = useForm({
    resolver: zodResolver(housingFormSchema),
    defaultValues: housing ? toHousingFormValues(housing) : EMPTY_HOUSING_FORM,
  });
  const { control, formState } = form;
  const markSaved = useDiscardGuard(formState.isDirty);
  useFormRecovery(form);
  // An invalid field can be off screen, so the footer points to it.
  const errorCount = Object.keys(formState.errors).length;

  function submitForm(input: HousingInput) {
    save.mutate(input, {
      onSuccess() {
        markSaved();
        toast.showSuccess(housing ? 'Changes saved' : 'Your place is on the map');
        if (housing) navigation.goBack();
        else navigation.replace('HousingDetail', { housingId });
      },
      onError(error) {
        applyServerErrors(error, form.setError, FORM_FIELD_BY_REQUEST_FIELD);
        if (form.getFieldState('address').invalid) form.setFocus('address');
      },
    });
  }

  return (
    <FormProvider {...form}>
      <ScrollBody
        footer={
          <>
            {errorCount > 0 && (
              <Banner
                tone="danger"
                icon="alert-circle-outline"
                title={`Check the ${errorCount === 1 ? 'field' : `${errorCount} fields`} marked above.`}
              />
            )}
            <SubmitButton
              error={errorCount > 0 ? null : omitFieldError(save.error)}
              label={housing ? 'Save changes' : 'Publish'}
              isLoading={save.isPending}
              disabled={isUploading}
              onPress={form.handleSubmit(submitForm)}
            />
          </>
        }
      >
        {/* The address comes first, so that its suggestions have room above the keyboard. */}
        <Card>
          <AddressField />
        </Card>
        <Card>
          <SectionTitle icon="home-outline" title="The place" />
          <FormChoiceField
            control={control}
            name="kind"
            label="Kind"
            options={HOUSING_KINDS}
            labels={HOUSING_KIND_LABELS}
          />
          <FormTextField
            control={control}
            name="rent"
            label="Monthly rent"
            {...PRICE_INPUT_PROPS}
          />
          <Controller
            control={control}
            name="bedrooms"
            render={({ field }) => (
              <StepperField
                label="Bedrooms"
                hint="Count the whole place. Use 0 for a studio."
                min={0}
                max={MAX_BEDROOM_COUNT}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
          <Row justify="space-between">
            <Text variant="smallLabel">Furnished</Text>
            <Controller
              control={control}
              name="furnished"
              render={({ field }) => (
                <Toggle label="Furnished" value={field.value} onChange={field.onChange} />
              )}
            />
          </Row>
        </Card>
        <Card>
          <SectionTitle icon="calendar-outline" title="Dates" />
          <PeriodFields />
        </Card>
        <Card>
          <SectionTitle icon="images-outline" title="Photos and details" />
          <Controller
            control={control}
            name="photos"
            render={({ field, fieldState }) => (
              <PhotoField
                label="Photos"
                visibility="public"
                photos={field.value}
                onChange={field.onChange}
                error={fieldState.error?.message}
              />
            )}
          />
          <FormTextField
            control={control}
            name="description"
            label="Description"
            placeholder="The room, housemates, utilities, laundry, parking"
            multiline
          />
        </Card>
      </ScrollBody>
    </FormProvider>
  );
}
