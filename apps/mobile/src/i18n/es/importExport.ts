import type { Translation } from "../types";

export const importExport: Translation<"importExport"> = {};
