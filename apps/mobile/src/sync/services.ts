import type { Services } from "@/services/types";

/** The services that accounts and sync use. Each has a Node implementation. */
export type SyncServices = Pick<
  Services,
  | "config"
  | "openStorage"
  | "tokenStore"
  | "fetch"
  | "openSocket"
  | "network"
  | "lifecycle"
  | "getTime"
  | "createId"
  | "getRandomUint32"
  | "files"
>;
