import { StyleSheet } from 'react-native';
import { IconButton, Row, Text } from '../ui';
import { Field, type FieldProps } from './Field';

interface StepperFieldProps extends FieldProps {
  value: number;
  min: number;
  max: number;
  onChange(value: number): void;
}

export function StepperField({ value, min, max, onChange, ...fieldProps }: StepperFieldProps) {
  return (
    <Field {...fieldProps}>
      <Row gap="xs">
        <IconButton
          variant="tinted"
          icon="remove"
          label={`Decrease ${fieldProps.label}`}
          disabled={value <= min}
          onPress={() => onChange(value - 1)}
        />
        <Text aria-live="polite" variant="heading" align="center" style={styles.value}>
          {value}
        </Text>
        <IconButton
          variant="tinted"
          icon="add"
          label={`Increase ${fieldProps.label}`}
          disabled={value >= max}
          onPress={() => onChange(value + 1)}
        />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 36 } });
