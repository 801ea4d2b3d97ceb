import type { Translation } from "../types";

export const players: Translation<"players"> = {};
