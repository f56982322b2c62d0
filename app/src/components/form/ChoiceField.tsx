import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Chip, Column, RadioRow } from '../ui';
import { Field, type FieldProps } from './Field';

interface ChoiceOptions<Value extends string> extends FieldProps {
  options: readonly Value[];
  labels: Record<Value, string>;
  /** Shows one full-width row for each option, which suits long labels. */
  isStacked?: boolean;
}

interface ChoiceFieldProps<Value extends string> extends ChoiceOptions<Value> {
  value: Value | null | undefined;
  onChange(value: Value): void;
}

/** A single choice, shown as wrapping chips or as rows. */
function ChoiceField<Value extends string>({
  options,
  labels,
  isStacked,
  value,
  onChange,
  ...fieldProps
}: ChoiceFieldProps<Value>) {
  const Option = isStacked ? RadioRow : Chip;
  return (
    <Field {...fieldProps}>
      <Column
        role="radiogroup"
        aria-label={fieldProps.label}
        gap="sm"
        style={!isStacked && styles.chips}
      >
        {options.map((option) => (
          <Option
            key={option}
            label={labels[option]}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </Column>
    </Field>
  );
}

interface FormChoiceFieldProps<
  Values extends FieldValues,
  Output,
  Value extends string,
> extends ChoiceOptions<Value> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A `ChoiceField` bound to a react-hook-form field. */
export function FormChoiceField<Values extends FieldValues, Output, Value extends string>({
  control,
  name,
  ...props
}: FormChoiceFieldProps<Values, Output, Value>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <ChoiceField<Value>
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap' } });
