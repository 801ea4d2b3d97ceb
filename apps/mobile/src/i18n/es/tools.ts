import type { Translation } from "../types";

export const tools: Translation<"tools"> = {};
