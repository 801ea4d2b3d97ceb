export * from "./buildMatch";
export * from "./draft";
export * from "./duplicates";
export * from "./gameSearch";
export * from "./ranking";
export * from "./suggestions";
