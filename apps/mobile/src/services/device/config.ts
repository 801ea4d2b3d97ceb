import Constants from "expo-constants";
import { z } from "zod";

import type { AppConfig } from "../types";

const originSchema = z.url().transform((url) => url.replace(/\/+$/, ""));
const serverUrlsSchema = z.object({ apiUrl: originSchema, publicUrl: originSchema });

/** `serverUrls` defaults to the values that app.config.js embedded in the build. */
export function readAppConfig(serverUrls: unknown = Constants.expoConfig?.extra): AppConfig {
  return {
    ...serverUrlsSchema.parse(serverUrls),
    version: z.string().parse(Constants.expoConfig?.version),
  };
}
