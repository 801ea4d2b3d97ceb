import { useCurrentLeague } from "@/features/league-home/useCurrentLeague";
import type { DeviceChampionship } from "@/sync";

/** Undefined for an unknown or deleted championship. */
export function useChampionship(
  championshipId: string | undefined,
): DeviceChampionship | undefined {
  const { championships } = useCurrentLeague().records;
  return championships.find(({ id, deletedAt }) => id === championshipId && deletedAt === null);
}
