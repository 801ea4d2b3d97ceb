export * from "./finish";
export * from "./recap";
export type { RoundResult } from "./roundResults";
export * from "./rounds";
export * from "./seasons";
export * from "./settings";
export * from "./table";
