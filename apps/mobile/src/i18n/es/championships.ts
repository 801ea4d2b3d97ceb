import type { Translation } from "../types";

export const championships: Translation<"championships"> = {};
