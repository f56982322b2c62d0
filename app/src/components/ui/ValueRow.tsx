import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme';
import { Row } from './Layout';
import { Text } from './Text';

interface ValueRowProps {
  label: string;
  value: string;
  isTotal?: boolean;
  valueColor?: ColorName;
}

/** A label with a right-aligned value, such as one line of a price breakdown. */
export function ValueRow({ label, value, isTotal, valueColor }: ValueRowProps) {
  return (
    <Row accessible gap="md" justify="space-between">
      <Text variant={isTotal ? 'title' : 'body'} style={styles.label}>
        {label}
      </Text>
      <Text variant={isTotal ? 'title' : 'label'} color={valueColor} align="right">
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 0, maxWidth: '65%' } });
