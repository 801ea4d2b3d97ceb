import "@expo/metro-runtime";

import Constants from "expo-constants";
import { Platform } from "react-native";

import { registerApp } from "@/registerApp";
import { readAppConfig } from "@/services/device/config";
import { createDeviceServices } from "@/services/device/createDeviceServices";
import { enableForegroundNotifications } from "@/services/device/notifications";
import type { Services } from "@/services/types";

import { createBrowserServices } from "./browser/createBrowserServices";
import { restoreSession } from "./browser/restoreSession";
import { DEV_API_PORT } from "./ports";

function createDevServices(
  hostname: string,
  apiUrl = `http://${hostname}:${DEV_API_PORT}`,
): Services {
  return createDeviceServices(readAppConfig({ apiUrl, publicUrl: apiUrl }));
}

async function startInBrowser(): Promise<void> {
  const settings = globalThis.palmaresSettings ?? {};
  const deviceServices = createDevServices(location.hostname, settings.apiUrl);
  const services = await createBrowserServices(deviceServices, settings);
  if (settings.session) await restoreSession(services, settings.session);
  registerApp(services);
}

function startOnPhone(): void {
  // The server runs on the computer that Metro runs on.
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? "localhost"}`);
  enableForegroundNotifications();
  registerApp(createDevServices(hostname));
}

if (Platform.OS === "web") void startInBrowser();
else startOnPhone();
