import { registerApp } from "@/registerApp";
import { readAppConfig } from "@/services/device/config";
import { createDeviceServices } from "@/services/device/createDeviceServices";
import { enableForegroundNotifications } from "@/services/device/notifications";

enableForegroundNotifications();
registerApp(createDeviceServices(readAppConfig()));
