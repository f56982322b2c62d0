import {
  CATEGORIES,
  CATEGORY_LABELS,
  LISTING_TITLE_MAX_LENGTH,
  LISTING_TYPES,
} from '@quadside/core/listings';
import { useController } from 'react-hook-form';
import type { ListingForm } from '../../../hooks/listings/useListingForm';
import { FormChoiceField, FormTextField } from '../../form';
import { PhotoField } from '../../photos';
import { Card, SegmentedControl } from '../../ui';

const TYPE_LABELS = { sale: 'Sell it', rental: 'Rent it out' };

export function ItemStep({ form, canChangeType }: { form: ListingForm; canChangeType: boolean }) {
  const { control } = form;
  const type = useController({ control, name: 'type' });
  const photos = useController({ control, name: 'photos' });

  return (
    <>
      {canChangeType && (
        <SegmentedControl
          options={LISTING_TYPES}
          labels={TYPE_LABELS}
          value={type.field.value}
          onChange={type.field.onChange}
        />
      )}
      <Card>
        <PhotoField
          label="Photos"
          hint={
            photos.field.value.length > 1
              ? 'Tap a photo to move it or make it the cover.'
              : undefined
          }
          visibility="public"
          photos={photos.field.value}
          onChange={photos.field.onChange}
          error={photos.fieldState.error?.message}
        />
        <FormTextField
          control={control}
          name="title"
          label="Title"
          placeholder="What is it?"
          maxLength={LISTING_TITLE_MAX_LENGTH}
        />
        <FormChoiceField
          control={control}
          name="category"
          label="Category"
          options={CATEGORIES}
          labels={CATEGORY_LABELS}
        />
      </Card>
    </>
  );
}
