import type { Translation } from "../types";

export const matches: Translation<"matches"> = {};
