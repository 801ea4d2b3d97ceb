import { Dimensions } from "react-native";

import type { Services } from "@/services/types";

import { createFakeNotifications } from "../fakeNotifications";
import { createFakePushSender, type FakePushSender } from "../fakePushSender";
import { DateTimeInput } from "./DateTimeInput";
import { documentPicker } from "./documentPicker";
import { openBrowserFileStore } from "./files";
import { motionSensor } from "./motionSensor";
import type { BrowserSettings } from "./settings";
import { sharing } from "./sharing";
import { loadBrowserStorage } from "./storage";
import { tokenStore } from "./tokenStore";

declare global {
  /** For inspection from the browser's console and from Playwright. */
  var palmaresPushSender: FakePushSender | undefined;
}

/** react-native-web always reports a font scale of 1, in an object that each resize replaces. */
function overrideFontScale(fontScale: number): void {
  Object.assign(Dimensions.get("window"), { fontScale });
  Dimensions.addEventListener("change", ({ window }) => Object.assign(window, { fontScale }));
}

/** Replaces those of `deviceServices` that do not work in a browser. */
export async function createBrowserServices(
  deviceServices: Services,
  { fontScale = 1, deniedPermissions = [] }: BrowserSettings,
): Promise<Services> {
  overrideFontScale(fontScale);
  const notifications = createFakeNotifications();
  if (deniedPermissions.includes("notifications")) notifications.permission = "denied";
  const pushSender = createFakePushSender();
  globalThis.palmaresPushSender = pushSender;

  return {
    ...deviceServices,
    openStorage: await loadBrowserStorage(),
    tokenStore,
    openSystemSettings: async () => console.info("A phone would open the system settings."),
    files: await openBrowserFileStore(),
    imagePicker: {
      pickImages: async (options) =>
        deniedPermissions.includes(options.source)
          ? { status: "denied" }
          : deviceServices.imagePicker.pickImages(options),
    },
    documentPicker,
    sharing,
    notifications,
    pushSender,
    haptics: { play: () => undefined },
    motionSensor,
    DateTimeInput,
  };
}
