import { MAX_PLAYER_NAME_LENGTH } from "@palmares/core";
import type { TFunction } from "i18next";
import { z } from "zod";

export function createPlayerNameSchema(t: TFunction): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, t("members.name.required"))
    .max(MAX_PLAYER_NAME_LENGTH, t("members.name.tooLong", { max: MAX_PLAYER_NAME_LENGTH }));
}
