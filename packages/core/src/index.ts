export * from "./records";
export * from "./championships";
