import type { Translation } from "../types";

export const shareCards: Translation<"shareCards"> = {};
