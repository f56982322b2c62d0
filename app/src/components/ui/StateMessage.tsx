import { StyleSheet } from 'react-native';
import { spacing, type Tone } from '../../theme';
import { Button, type ButtonProps } from './Button';
import { type IconName, IconTile } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

export interface StateMessageProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: ButtonProps;
}

/** The empty, error or offline state of a screen. */
export function StateMessage({ icon, title, message, tone, action }: StateMessageProps) {
  return (
    <Column align="center" gap="lg" style={styles.container}>
      <IconTile name={icon} tone={tone} size={88} isRound />
      <Column gap="sm">
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="muted" align="center">
          {message}
        </Text>
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xxl },
});
