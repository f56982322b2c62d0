import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Column, IconTile, type StateMessageProps, Text } from '../ui';

/** The heading of a sign-in step. It is compact, to leave room for a field and the keyboard. */
export function StepIntro({ icon, tone, title, message }: Omit<StateMessageProps, 'action'>) {
  return (
    <Column align="center" gap="sm" style={styles.intro}>
      <IconTile name={icon} tone={tone} size={72} />
      <Text role="heading" aria-live="polite" variant="title" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="muted" align="center" style={styles.message}>
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  intro: { paddingVertical: spacing.md },
  title: { marginTop: spacing.xs },
  message: { alignSelf: 'stretch' },
});
