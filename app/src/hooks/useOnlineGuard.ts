import { onlineManager } from '@tanstack/react-query';
import { useToast } from '../components/ui';

/** Returns a check for a control too small to explain itself. Offline, it shows `offlineTitle`. */
export function useOnlineGuard(offlineTitle: string): () => boolean {
  const { showToast } = useToast();
  return function ensureOnline() {
    const isOnline = onlineManager.isOnline();
    if (!isOnline)
      showToast({ title: offlineTitle, icon: 'cloud-offline-outline', tone: 'warning' });
    return isOnline;
  };
}
