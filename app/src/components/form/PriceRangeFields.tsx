import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { Column, Row } from '../ui';
import { FormTextField, PRICE_INPUT_PROPS } from './TextField';

interface PriceRangeFieldsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  min: { name: FieldPathByValue<Values, string | undefined>; label: string };
  max: { name: FieldPathByValue<Values, string | undefined>; label: string };
}

/** The optional lower and upper price of a filter, side by side. */
export function PriceRangeFields<Values extends FieldValues, Output>({
  control,
  min,
  max,
}: PriceRangeFieldsProps<Values, Output>) {
  return (
    <Row gap="md" align="flex-start">
      {[min, max].map((field) => (
        <Column key={field.name} grow>
          <FormTextField {...PRICE_INPUT_PROPS} {...field} control={control} placeholder="Any" />
        </Column>
      ))}
    </Row>
  );
}
