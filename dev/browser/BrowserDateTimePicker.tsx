import { Button, Sheet } from '@quadside/app/src/components/ui';
import type { DateTimePickerProps } from '@quadside/app/src/services/appServices';
import { fonts, useTheme } from '@quadside/app/src/theme';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useRef } from 'react';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function BrowserDateTimePicker({
  title,
  mode,
  initialValue,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const { colors } = useTheme();
  const inputRef = useRef<HTMLInputElement>(null);
  const formatInput = (date: Date | undefined) => date && format(date, INPUT_FORMATS[mode]);

  function confirmValue() {
    const input = inputRef.current;
    if (!input?.reportValidity()) return;
    onConfirm(
      parseISO(
        mode === 'date'
          ? input.value
          : `${format(initialValue, INPUT_FORMATS.date)}T${input.value}`,
      ),
    );
  }

  return (
    <Sheet
      isOpen
      title={title}
      onClose={onCancel}
      footer={<Button label="Done" onPress={confirmValue} />}
    >
      <input
        ref={inputRef}
        aria-label={mode === 'date' ? 'Pick a date' : 'Pick a time'}
        type={mode}
        required
        defaultValue={formatInput(initialValue)}
        min={formatInput(minimumDate)}
        max={formatInput(maximumDate)}
        style={{
          padding: 14,
          border: `1.5px solid ${colors.outline}`,
          borderRadius: 14,
          font: `16px ${fonts.regular}`,
          color: colors.text,
          background: colors.card,
        }}
      />
    </Sheet>
  );
}
