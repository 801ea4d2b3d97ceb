export * from "./builders";
export * from "./generateLeague";
export * from "./random";
export * from "./replay";
