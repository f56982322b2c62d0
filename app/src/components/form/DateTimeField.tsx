import {
  type CalendarDate,
  formatCalendarDate,
  formatTimeOfDay,
  type TimeOfDay,
} from '@quadside/core/common';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { type DateTimePickerProps, useAppServices } from '../../services/appServices';
import { Column, Icon, IconButton, Row, Text, Touchable } from '../ui';
import { Field, type FieldProps, useInputStyles } from './Field';

interface PickerFieldProps extends FieldProps {
  valueText: string | null;
  placeholder: string;
  picker: Pick<DateTimePickerProps, 'mode' | 'initialValue' | 'minimumDate' | 'maximumDate'>;
  onPick(value: Date): void;
  onClear?(): void;
}

function PickerField({
  valueText,
  placeholder,
  picker,
  onPick,
  onClear,
  ...fieldProps
}: PickerFieldProps) {
  const { DateTimePicker } = useAppServices();
  const styles = useInputStyles();
  const [isOpen, setIsOpen] = useState(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function confirmValue(value: Date) {
    setIsOpen(false);
    onPick(value);
  }

  return (
    <Field {...fieldProps}>
      <Row gap="sm">
        <Column grow>
          <Touchable
            aria-label={`${fieldProps.label}: ${valueText ?? placeholder}`}
            onPress={openPicker}
            style={[styles.box, fieldProps.error !== undefined && styles.invalid]}
          >
            <Icon
              name={picker.mode === 'date' ? 'calendar-outline' : 'time-outline'}
              size={18}
              color="brand"
            />
            <Text color={valueText ? 'text' : 'muted'}>{valueText ?? placeholder}</Text>
          </Touchable>
        </Column>
        {onClear && valueText !== null && (
          <IconButton icon="close" label={`Clear ${fieldProps.label}`} onPress={onClear} />
        )}
      </Row>
      {isOpen && (
        <DateTimePicker
          {...picker}
          title={fieldProps.label}
          onConfirm={confirmValue}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

interface DateFieldProps extends FieldProps {
  value: CalendarDate | null;
  onChange(date: CalendarDate): void;
  /** Shows a clear button, for an optional date. */
  onClear?(): void;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
  placeholder?: string;
}

/** Dates are converted through device-local midnight, so the tapped day is kept in any time zone. */
export function DateField({
  value,
  onChange,
  minDate,
  maxDate,
  placeholder = 'Choose a date',
  ...props
}: DateFieldProps) {
  const minimumDate = minDate ? parseISO(minDate) : undefined;
  const maximumDate = maxDate ? parseISO(maxDate) : undefined;
  const initialValue = value ? parseISO(value) : (minimumDate ?? new Date());
  return (
    <PickerField
      {...props}
      placeholder={placeholder}
      valueText={value ? formatCalendarDate(value, 'EEE d MMM yyyy') : null}
      picker={{ mode: 'date', initialValue, minimumDate, maximumDate }}
      onPick={(date) => onChange(format(date, 'yyyy-MM-dd'))}
    />
  );
}

interface TimeFieldProps extends FieldProps {
  value: TimeOfDay;
  onChange(time: TimeOfDay): void;
}

export function TimeField({ value, onChange, ...props }: TimeFieldProps) {
  // The date is arbitrary, and has no daylight saving change.
  const initialValue = new Date(2020, 0, 1, value.hour, value.minute);
  return (
    <PickerField
      {...props}
      placeholder="Choose a time"
      valueText={formatTimeOfDay(value)}
      picker={{ mode: 'time', initialValue }}
      onPick={(date) => onChange({ hour: date.getHours(), minute: date.getMinutes() })}
    />
  );
}
