import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { Chip, Row } from '../ui';
import { Field, type FieldProps } from './Field';

interface ChoiceOptions<Value extends string> extends FieldProps {
  options: readonly Value[];
  labels: Record<Value, string>;
}

interface ChoiceFieldProps<Value extends string> extends ChoiceOptions<Value> {
  value: Value | null | undefined;
  onChange(value: Value): void;
}

/** A single choice, shown as wrapping chips. */
export function ChoiceField<Value extends string>({
  options,
  labels,
  value,
  onChange,
  ...fieldProps
}: ChoiceFieldProps<Value>) {
  return (
    <Field {...fieldProps}>
      <Row role="radiogroup" aria-label={fieldProps.label} wrap gap="sm">
        {options.map((option) => (
          <Chip
            key={option}
            label={labels[option]}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </Row>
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
