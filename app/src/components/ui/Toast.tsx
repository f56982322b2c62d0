import { createContext, type ReactNode, useContext, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getErrorMessage } from '../../services/requestError';
import { createStyles, spacing, type Tone } from '../../theme';
import { Card } from './Card';
import { type IconName, IconTile } from './Icon';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TOAST_DURATION_MS = 4000;

interface ToastContent {
  title: string;
  message?: string;
  icon: IconName;
  tone: Tone;
  /** Without it, touches pass through the toast to the screen below. */
  onPress?(): void;
}

interface ToastControls {
  showToast(content: ToastContent): void;
  showSuccess(title: string): void;
  showError(error: unknown): void;
}

const ToastContext = createContext<ToastControls | null>(null);

export function useToast(): ToastControls {
  const controls = useContext(ToastContext);
  if (!controls) throw new Error('useToast() was called outside ToastProvider');
  return controls;
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const [content, setContent] = useState<ToastContent | null>(null);
  const controls = useMemo<ToastControls>(
    () => ({
      showToast: setContent,
      showSuccess: (title) => setContent({ title, icon: 'checkmark', tone: 'good' }),
      showError: (error) =>
        setContent({ title: getErrorMessage(error), icon: 'alert', tone: 'danger' }),
    }),
    [],
  );

  useEffect(() => {
    if (!content) return;
    AccessibilityInfo.announceForAccessibility(content.title);
    const timer = setTimeout(() => setContent(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [content]);

  return (
    <ToastContext value={controls}>
      {children}
      {content && <Toast {...content} onDismiss={() => setContent(null)} />}
    </ToastContext>
  );
}

function Toast({
  title,
  message,
  icon,
  tone,
  onPress,
  onDismiss,
}: ToastContent & { onDismiss(): void }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const summary = (
    <Row grow gap="md">
      <IconTile name={icon} tone={tone} size={36} />
      <Column grow>
        <Text variant="label" numberOfLines={message ? 1 : 4}>
          {title}
        </Text>
        {message ? (
          <Text variant="small" color="muted" numberOfLines={2}>
            {message}
          </Text>
        ) : null}
      </Column>
    </Row>
  );

  function handlePress() {
    onDismiss();
    onPress?.();
  }

  return (
    <View
      role="status"
      style={[styles.position, { top: insets.top + spacing.sm }, !onPress && styles.passThrough]}
    >
      <Card style={styles.card}>
        {onPress ? (
          <>
            <Touchable onPress={handlePress} style={styles.link}>
              {summary}
            </Touchable>
            <IconButton variant="plain" icon="close" label="Dismiss" onPress={onDismiss} />
          </>
        ) : (
          summary
        )}
      </Card>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  position: { position: 'absolute', left: spacing.md, right: spacing.md },
  passThrough: { pointerEvents: 'none' },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.line,
    boxShadow: shadows.floating,
  },
  link: { flex: 1, flexDirection: 'row' },
}));
