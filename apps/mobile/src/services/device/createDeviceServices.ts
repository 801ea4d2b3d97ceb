import { randomUUID } from "expo-crypto";
import { getLocales } from "expo-localization";
import { Linking } from "react-native";

import type { AppConfig, Services } from "../types";
import { DateTimeInput } from "./DateTimeInput";
import { documentPicker } from "./documentPicker";
import { files } from "./files";
import { haptics } from "./haptics";
import { imagePicker } from "./imagePicker";
import { lifecycle } from "./lifecycle";
import { motionSensor } from "./motionSensor";
import { network } from "./network";
import { notifications, presentNotification } from "./notifications";
import { createLocalPushSender } from "./pushSender";
import { getRandomUint32 } from "./random";
import { screenLock } from "./screenLock";
import { sharing } from "./sharing";
import { openStorage } from "./storage";
import { tokenStore } from "./tokenStore";

export function createDeviceServices(config: AppConfig): Services {
  return {
    config,
    openStorage,
    tokenStore,
    fetch: (input, init) => fetch(input, init),
    openSocket: (url) => new WebSocket(url),
    network,
    lifecycle,
    getTime: () => Date.now(),
    createId: randomUUID,
    getRandomUint32,
    getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
    openSystemSettings: () => Linking.openSettings(),
    files,
    imagePicker,
    documentPicker,
    sharing,
    notifications,
    pushSender: createLocalPushSender(presentNotification),
    haptics,
    motionSensor,
    screenLock,
    DateTimeInput,
  };
}
