import type { OwnListing } from '@quadside/core/listings';
import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useWatch } from 'react-hook-form';
import { type FormStep, useFormSteps } from '../../../hooks/listings/useFormSteps';
import { useListingForm } from '../../../hooks/listings/useListingForm';
import { useSubmitListing } from '../../../hooks/listings/useSubmitListing';
import { type UnfinishedForm, useFormStorage } from '../../../hooks/listings/useUnfinishedForm';
import { useIsUploadingPhotos } from '../../../hooks/photos/usePhotoUpload';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { Banner, Button, Screen, ScrollBody } from '../../ui';
import { DatesStep } from './DatesStep';
import { DetailsStep } from './DetailsStep';
import { FormFooter } from './FormFooter';
import { ItemStep } from './ItemStep';
import { MeetUpStep } from './MeetUpStep';
import { StepTabs } from './StepTabs';

const NEW_LISTING_TITLES = { sale: 'Sell an item', rental: 'Rent out an item' };

interface ListingEditorProps {
  formKey: string;
  initialForm: UnfinishedForm;
  initialStep?: FormStep;
  /** The saved listing that is being edited. */
  listing?: OwnListing;
  /** True when `initialForm` was read from the device. */
  isRestored: boolean;
  onStartOver(): unknown;
  onSaved(listing: OwnListing): void;
}

/** The steps of the form that sales and rentals share. */
export function ListingEditor({
  formKey,
  initialForm,
  initialStep,
  listing,
  isRestored,
  onStartOver,
  onSaved,
}: ListingEditorProps) {
  const { listingId } = initialForm;
  const formStorage = useFormStorage(formKey);
  const form = useListingForm(formKey, initialForm);
  const { steps, step, stepFields, nextStep, previousStep, ...stepActions } = useFormSteps(
    form,
    initialStep,
  );
  const submission = useSubmitListing(form, listingId, stepActions.openInvalidStep);
  const type = useWatch({ control: form.control, name: 'type' });
  const isUploading = useIsUploadingPhotos();
  const { errors, isDirty } = form.formState;
  const savedListing = submission.save.data;
  const wasEverPublished = Boolean(listing?.publishedAt);

  usePreventRemove(!savedListing && previousStep !== undefined, () =>
    stepActions.openStep(previousStep ?? step),
  );
  // A new listing stays on the device, so only leaving an edit loses anything.
  useDiscardGuard(
    !savedListing && !previousStep && listing !== undefined && (isDirty || isRestored),
  );

  // It runs as an effect, so both guards are off before `onSaved` navigates.
  const finishEditing = useEffectEvent((saved: OwnListing) => {
    void formStorage.remove();
    onSaved(saved);
  });
  useEffect(() => {
    if (savedListing) finishEditing(savedListing);
  }, [savedListing]);

  return (
    <Screen
      title={listing ? 'Edit listing' : NEW_LISTING_TITLES[type]}
      subtitle={`Step ${steps.indexOf(step) + 1} of ${steps.length}`}
      offlineDetail="Reconnect to post"
    >
      <StepTabs
        steps={steps}
        currentStep={step}
        disabled={isUploading}
        onSelect={stepActions.advanceToStep}
      />
      <ScrollBody
        key={step}
        footer={
          <FormFooter
            submission={submission}
            isPublished={listing !== undefined && listing.status !== 'draft'}
            hasFieldErrors={stepFields.some((field) => errors[field])}
            onNext={nextStep && (() => stepActions.advanceToStep(nextStep))}
          />
        }
      >
        {isRestored && !previousStep && (
          <Banner
            icon="time-outline"
            title="We kept what you typed"
            trailing={<Button isCompact variant="plain" label="Start over" onPress={onStartOver} />}
          />
        )}
        {step === 'item' && <ItemStep form={form} canChangeType={!wasEverPublished} />}
        {step === 'details' && <DetailsStep form={form} />}
        {step === 'dates' && (
          <DatesStep form={form} listingId={listingId} canHaveBookings={wasEverPublished} />
        )}
        {step === 'meetUp' && <MeetUpStep form={form} />}
      </ScrollBody>
    </Screen>
  );
}
