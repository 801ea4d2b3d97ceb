import type { Translation } from "../types";

export const auth: Translation<"auth"> = {};
