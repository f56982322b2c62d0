import { createContext, type ReactNode, useCallback, useState } from 'react';
import { Keyboard, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { createStyles, radius, spacing } from '../../theme';
import { Button } from './Button';
import { Column } from './Layout';
import { Text } from './Text';

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;
type DialogProps = ConfirmOptions & { onAnswer(isConfirmed: boolean): void };

const ConfirmContext = createContext<Confirm | null>(null);

/** Returns a function that opens the confirmation dialog and resolves to the user's answer. */
export function useConfirm(): Confirm {
  return useRequiredContext(ConfirmContext, 'ConfirmContext');
}

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [dialogProps, setDialogProps] = useState<DialogProps | null>(null);
  const confirm = useCallback<Confirm>((options) => {
    Keyboard.dismiss();
    return new Promise((resolve) => {
      function onAnswer(isConfirmed: boolean) {
        setDialogProps(null);
        resolve(isConfirmed);
      }
      setDialogProps({ ...options, onAnswer });
    });
  }, []);

  return (
    <ConfirmContext value={confirm}>
      {children}
      {dialogProps && <ConfirmDialog {...dialogProps} />}
    </ConfirmContext>
  );
}

function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onAnswer,
}: DialogProps) {
  const styles = useStyles();
  const content = (
    <View onAccessibilityEscape={() => onAnswer(false)} style={styles.backdrop}>
      <Column gap="md" style={styles.dialog}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <ScrollView alwaysBounceVertical={false}>
          <Text color="muted">{message}</Text>
        </ScrollView>
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          onPress={() => onAnswer(true)}
        />
        <Button variant="tinted" label={cancelLabel} onPress={() => onAnswer(false)} />
      </Column>
    </View>
  );

  // iOS cannot present a second Modal from the root while a sheet is open.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={() => onAnswer(false)}
    >
      {content}
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    maxHeight: '90%',
    padding: spacing.xl,
    borderRadius: radius.header,
    backgroundColor: colors.card,
  },
}));
