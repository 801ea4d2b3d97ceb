import type { LocalNotifications, NotificationMessage, PermissionStatus } from "@/services/types";

export interface FakeNotifications extends LocalNotifications {
  permission: PermissionStatus;
  /** What the user answers when the app asks for permission. */
  promptResult: "granted" | "denied";
  scheduled: Map<string, { message: NotificationMessage; fireAtMs: number }>;
  emitTap(url: string): void;
}

export function createFakeNotifications(): FakeNotifications {
  const tapListeners = new Set<(url: string) => void>();
  const notifications: FakeNotifications = {
    permission: "undetermined",
    promptResult: "granted",
    scheduled: new Map(),
    emitTap: (url) => tapListeners.forEach((listener) => listener(url)),
    getPermission: async () => notifications.permission,
    async requestPermission() {
      if (notifications.permission === "undetermined") {
        notifications.permission = notifications.promptResult;
      }
      return notifications.permission;
    },
    async schedule(id, message, fireAtMs) {
      notifications.scheduled.set(id, { message, fireAtMs });
    },
    async cancel(id) {
      notifications.scheduled.delete(id);
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
  return notifications;
}
