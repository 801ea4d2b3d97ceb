import type { Translation } from "../types";

export const sync: Translation<"sync"> = {};
