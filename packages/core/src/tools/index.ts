export * from "./dice";
export { shuffleItems } from "./random";
export * from "./shake";
export * from "./timer";
