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

type ConfirmAction = (options: ConfirmOptions & { onConfirm(): unknown }) => Promise<void>;
type DialogProps = ConfirmOptions & { onAnswer(isConfirmed: boolean): void };

const ConfirmContext = createContext<ConfirmAction | null>(null);

/** Returns a function that opens the confirmation dialog, and calls `onConfirm` if the user agrees. */
export function useConfirmAction(): ConfirmAction {
  return useRequiredContext(ConfirmContext, 'ConfirmContext');
}

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [dialogProps, setDialogProps] = useState<DialogProps | null>(null);
  const confirmAction = useCallback<ConfirmAction>(async ({ onConfirm, ...options }) => {
    Keyboard.dismiss();
    const isConfirmed = await new Promise<boolean>((resolve) => {
      function handleAnswer(answer: boolean) {
        setDialogProps(null);
        resolve(answer);
      }
      setDialogProps({ ...options, onAnswer: handleAnswer });
    });
    if (isConfirmed) await onConfirm();
  }, []);

  return (
    <ConfirmContext value={confirmAction}>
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
