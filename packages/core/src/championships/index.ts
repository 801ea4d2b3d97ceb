export * from "./rounds";
