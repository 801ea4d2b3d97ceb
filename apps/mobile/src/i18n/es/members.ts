import type { Translation } from "../types";

export const members: Translation<"members"> = {};
