import { type Ref, useState } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { TextInput, type TextInputProps, View } from 'react-native';
import { useTheme } from '../../theme';
import { Text } from '../ui';
import { Field, type FieldProps, useInputStyles } from './Field';

interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  prefix?: string;
  ref?: Ref<TextInput>;
}

/** Props that make a text field a price input. Parse its text with `priceTextSchema`. */
export const PRICE_INPUT_PROPS = { prefix: '$', inputMode: 'decimal', maxLength: 16 } as const;

export function TextField({
  label,
  hint,
  error,
  prefix,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors } = useTheme();
  const styles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <View
        style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        {prefix ? <Text color="muted">{prefix}</Text> : null}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.muted}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
      </View>
    </Field>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | undefined>;
}

/** A `TextField` bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
