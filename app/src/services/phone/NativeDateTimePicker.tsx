import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button, Sheet } from '../../components/ui';
import { useTheme } from '../../theme';
import type { DateTimePickerProps } from '../appServices';

/** Android presents its own dialog, with its own buttons. */
function AndroidPicker({
  mode,
  initialValue,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  // The library reopens its dialog whenever a callback or the value changes identity.
  const [stableProps] = useState(() => ({
    value: initialValue,
    onValueChange: (_event: unknown, value: Date) => onConfirm(value),
    onDismiss: onCancel,
  }));
  return (
    <DateTimePicker
      mode={mode}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      {...stableProps}
    />
  );
}

/** iOS renders the picker inline, so it is placed in a sheet. */
function IosPicker({
  title,
  mode,
  initialValue,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const { colors, isDark } = useTheme();
  const [value, setValue] = useState(initialValue);
  return (
    <Sheet
      isOpen
      title={title}
      onClose={onCancel}
      footer={<Button label="Done" onPress={() => onConfirm(value)} />}
    >
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={value}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        accentColor={colors.brand}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, selected) => setValue(selected)}
        style={styles.picker}
      />
    </Sheet>
  );
}

export const NativeDateTimePicker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
