import type { Translation } from "../types";

export const leagues: Translation<"leagues"> = {};
