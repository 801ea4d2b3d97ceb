import type { ErrorCode } from "@palmares/api-schema";

import { useCurrentLeague } from "@/features/league-home/useCurrentLeague";
import type { DeviceChampionship } from "@/sync";

/** Undefined for an unknown or deleted championship. */
export function useChampionship(
  championshipId: string | undefined,
): DeviceChampionship | undefined {
  const { championships } = useCurrentLeague().records;
  return championships.find(({ id, deletedAt }) => id === championshipId && deletedAt === null);
}

/** Why the user cannot create or change this league's championships, or null when they can. */
export function useManageRefusalCode(): ErrorCode | null {
  const { isOwner, readOnlyReason } = useCurrentLeague();
  if (readOnlyReason !== null) return "not_member";
  return isOwner ? null : "not_owner";
}

export function useCanManage(): boolean {
  return useManageRefusalCode() === null;
}
