import type { Translation } from "../types";

export const games: Translation<"games"> = {};
