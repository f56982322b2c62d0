import { CONDITION_LABELS, CONDITIONS } from '@quadside/core/listings';
import { useWatch } from 'react-hook-form';
import type { ListingForm } from '../../../hooks/listings/useListingForm';
import { FormChoiceField, FormTextField } from '../../form';
import { Card, SectionTitle } from '../../ui';
import { PriceCard } from './PriceCard';

export function DetailsStep({ form }: { form: ListingForm }) {
  const { control } = form;
  const category = useWatch({ control, name: 'category' });
  return (
    <>
      <PriceCard form={form} />
      <Card>
        <SectionTitle icon="document-text-outline" title="About it" />
        <FormChoiceField
          control={control}
          name="condition"
          label="Condition"
          options={CONDITIONS}
          labels={CONDITION_LABELS}
        />
        {category === 'textbooks' && (
          <>
            <FormTextField
              control={control}
              name="courseCode"
              label="Course code (optional)"
              hint="Students search for their books by course."
              placeholder="MATH 121"
              autoCapitalize="characters"
              autoCorrect={false}
            />
            <FormTextField
              control={control}
              name="isbn"
              label="ISBN (optional)"
              placeholder="The number beside the barcode"
              // An ISBN-10 can end in X, which a number pad lacks.
              keyboardType="numbers-and-punctuation"
              autoCorrect={false}
            />
          </>
        )}
        <FormTextField
          control={control}
          name="description"
          label="Description (optional)"
          placeholder="What's included? Any marks or faults?"
          multiline
        />
      </Card>
    </>
  );
}
