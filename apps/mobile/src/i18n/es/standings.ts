import type { Translation } from "../types";

export const standings: Translation<"standings"> = {};
