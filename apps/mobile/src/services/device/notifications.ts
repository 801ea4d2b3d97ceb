import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type { LocalNotifications, NotificationMessage, PermissionStatus } from "../types";

const CHANNEL_ID = "default";

/** Android 13 shows the permission prompt only after a channel exists. Repeating this is a no-op. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Palmarés",
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  });
}

function toPermissionStatus(
  response: Notifications.NotificationPermissionsStatus,
): PermissionStatus {
  if (response.granted) return "granted";
  // Android 13 reports "denied" before the first prompt, so `status` cannot tell the two apart.
  return response.canAskAgain ? "undetermined" : "denied";
}

function toContent(message: NotificationMessage): Notifications.NotificationContentInput {
  const { title, body, url } = message;
  return { title, body, sound: true, data: url === undefined ? {} : { url } };
}

/** Without a handler, a notification that fires while the app is open is dropped. */
export function enableForegroundNotifications(): void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
}

export async function presentNotification(message: NotificationMessage): Promise<void> {
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    content: toContent(message),
    trigger: Platform.OS === "android" ? { channelId: CHANNEL_ID } : null,
  });
}

export const notifications: LocalNotifications = {
  getPermission: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await createChannel();
    const { granted } = await Notifications.requestPermissionsAsync();
    return granted ? "granted" : "denied";
  },

  async schedule(id, message, fireAtMs) {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: toContent(message),
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: fireAtMs,
        channelId: CHANNEL_ID,
      },
    });
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  subscribeToTaps(listener) {
    function handleResponse(response: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      const url = response.notification.request.content.data?.url;
      if (typeof url === "string") listener(url);
    }

    // The tap that launched the app happened before any listener existed.
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
