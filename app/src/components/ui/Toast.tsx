import {
  createContext,
  type ReactNode,
  useCallback,
  useEffect,
  useId,
  useMemo,
  useState,
} from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { getErrorMessage } from '../../services/requestError';
import { type ToastContent, ToastView } from './ToastView';

const TOAST_DURATION_MS = 4000;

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

  useAnnouncement(content?.title);
  useEffect(() => {
    if (!content) return;
    const timer = setTimeout(() => setContent(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [content]);

  const toast = content && <ToastView {...content} onDismiss={() => setContent(null)} />;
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
