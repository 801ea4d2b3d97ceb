import type { z } from "zod";

import { ImportError } from "./errors";

export function createDamagedFileError(path: string, reason: string): ImportError {
  return new ImportError("damaged_file", `file is damaged at ${path}: ${reason}`, path);
}

export function parseWithSchema<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const issue = result.error.issues[0];
  throw createDamagedFileError(issue?.path.join(".") ?? "", issue?.message ?? "invalid value");
}
