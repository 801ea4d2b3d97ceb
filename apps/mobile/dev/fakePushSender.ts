import type { NotificationMessage, PushSender } from "@/services/types";

export interface FakePushSender extends PushSender {
  registeredTokens: string[];
  sentMessages: { userId: string; message: NotificationMessage }[];
}

export function createFakePushSender(): FakePushSender {
  const sender: FakePushSender = {
    registeredTokens: [],
    sentMessages: [],
    async register(token) {
      sender.registeredTokens.push(token);
    },
    async send(userId, message) {
      sender.sentMessages.push({ userId, message });
    },
  };
  return sender;
}
