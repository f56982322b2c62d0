import {
  createContext,
  type ReactNode,
  useCallback,
  useEffect,
  useId,
  useMemo,
  useState,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRequiredContext } from '../../hooks/useRequiredContext';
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

interface ToastLayers {
  toast: ReactNode;
  /** The id of the outlet in the topmost open modal. */
  topOutletId: string | undefined;
  /** Returns the function that removes the outlet. */
  addOutlet(outletId: string): () => void;
}

const ToastContext = createContext<ToastControls | null>(null);
const ToastLayersContext = createContext<ToastLayers | null>(null);

export function useToast(): ToastControls {
  return useRequiredContext(ToastContext, 'ToastContext');
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const [content, setContent] = useState<ToastContent | null>(null);
  const [outletIds, setOutletIds] = useState<string[]>([]);
  const addOutlet = useCallback((outletId: string) => {
    setOutletIds((ids) => [...ids, outletId]);
    return () => setOutletIds((ids) => ids.filter((id) => id !== outletId));
  }, []);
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

  const toast = content && <Toast {...content} onDismiss={() => setContent(null)} />;
  return (
    <ToastContext value={controls}>
      <ToastLayersContext value={{ toast, topOutletId: outletIds.at(-1), addOutlet }}>
        {children}
      </ToastLayersContext>
      {outletIds.length === 0 && toast}
    </ToastContext>
  );
}

/** Shows the toast inside a `Modal`, whose native window covers the rest of the app. */
export function ModalToastOutlet() {
  const outletId = useId();
  const { toast, topOutletId, addOutlet } = useRequiredContext(
    ToastLayersContext,
    'ToastLayersContext',
  );
  useEffect(() => addOutlet(outletId), [addOutlet, outletId]);
  return topOutletId === outletId ? toast : null;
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
