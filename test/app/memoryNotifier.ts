/** A `Notifier` that keeps its notifications in a list. */
export function createMemoryNotifier({ isPermissionGranted = true } = {}) {
  const notifications = [];
  const handlers = new Set<(target) => void>();
  return {
    notifications,
    register: async () => isPermissionGranted,
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    show: async (title, body, target = null) => void notifications.push({ title, body, target }),
    /** Simulates the user opening the notification at `index`. */
    openNotification: (index) =>
      handlers.forEach((handler) => handler(notifications[index].target)),
  };
}
