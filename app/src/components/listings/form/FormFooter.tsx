import type { ListingSubmission } from '../../../hooks/listings/useSubmitListing';
import { useIsUploadingPhotos } from '../../../hooks/photos/usePhotoUpload';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { Button, ErrorBanner, Row, Text } from '../../ui';

interface FormFooterProps {
  submission: ListingSubmission;
  isPublished: boolean;
  /** The errors can be scrolled out of view, so the footer says that there are some. */
  hasFieldErrors: boolean;
  /** Omitted on the last step. */
  onNext?(): unknown;
}

export function FormFooter({ submission, isPublished, hasFieldErrors, onNext }: FormFooterProps) {
  const { save, needsPayoutSetup, submitForm, saveDraft } = submission;
  const isOnline = useIsOnline();
  const isUploading = useIsUploadingPhotos();
  const canSave = isOnline && !isUploading && !save.isPending;
  const publishLabel = isPublished ? 'Save changes' : 'Publish';

  return (
    <>
      {hasFieldErrors ? (
        <Text variant="smallMedium" color="danger" align="center">
          Check the fields marked in red.
        </Text>
      ) : (
        <ErrorBanner error={submission.error} />
      )}
      <Row gap="sm">
        {!isPublished && (
          <Button
            variant="secondary"
            label="Save draft"
            disabled={!canSave}
            isLoading={save.isPending && save.variables.isDraft}
            onPress={saveDraft}
          />
        )}
        {onNext && (
          <Button
            grow={!isPublished}
            variant={isPublished ? 'secondary' : 'primary'}
            label={isUploading ? 'Uploading…' : 'Next'}
            disabled={isUploading}
            onPress={onNext}
          />
        )}
        {(isPublished || !onNext) && (
          <Button
            grow
            label={needsPayoutSetup ? 'Set up payouts' : publishLabel}
            disabled={!canSave}
            isLoading={save.isPending && !save.variables.isDraft}
            onPress={submitForm}
          />
        )}
      </Row>
    </>
  );
}
