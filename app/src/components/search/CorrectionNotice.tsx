import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Text } from '../ui';

export function CorrectionNotice({ correctedText }: { correctedText: string | null | undefined }) {
  if (!correctedText) return null;
  return (
    <Text aria-live="polite" color="muted" style={styles.notice}>
      Showing results for <Text variant="label">{correctedText}</Text>
    </Text>
  );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: 20, paddingTop: spacing.xs } });
