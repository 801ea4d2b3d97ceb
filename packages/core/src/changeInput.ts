import type { Change } from "@palmares/api-schema";

type ToInput<Variant> = Variant extends Change
  ? Omit<Variant, "changeId" | "baseChangeId" | "leagueId" | "updatedAt"> & {
      /** Given only when a later change must refer to this one. Defaults to a new id. */
      changeId?: string;
      /** The record's `lastChangeId` when its editor opened. Defaults to the current one. */
      baseChangeId?: string | null;
    }
  : never;

/** A change as a feature states it. Saving it fills in the remaining fields. */
export type ChangeInput = ToInput<Change>;
