import type { NotificationMessage, PushSender } from "../types";

/** With no push vendor, only the user registered on this device can be reached. */
export function createLocalPushSender(
  presentNotification: (message: NotificationMessage) => Promise<void>,
): PushSender {
  let registeredUserId: string | null = null;
  return {
    async register(token) {
      registeredUserId = token;
    },
    async send(userId, message) {
      if (userId === registeredUserId) await presentNotification(message);
    },
  };
}
