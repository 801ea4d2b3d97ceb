import type { Player } from "@palmares/api-schema";
import { compareStrings, getMergedIds, indexById, resolvePlayerId } from "@palmares/core";
import type { TFunction } from "i18next";
import { createContext, type ReactElement, type ReactNode, use, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { getIdentityColor } from "@/theme";

/** How a player is shown. */
interface PlayerIdentity {
  id: string;
  name: string;
  color: string;
  avatarUrl: string | null;
}

/** Takes any player id of the league. A merged id gives the player that it was merged into. */
type GetPlayer = (playerId: string) => PlayerIdentity;

function createPlayerDirectory(players: readonly Player[], t: TFunction): GetPlayer {
  const mergedIds = getMergedIds(players);
  // Colours follow creation order, so that the first nine differ and none ever changes.
  const identities = [...players]
    .sort(
      (first, second) =>
        compareStrings(first.createdAt, second.createdAt) || compareStrings(first.id, second.id),
    )
    .map(({ id, name, avatarUrl, isFormerMember }, index) => ({
      id,
      name: isFormerMember ? t("common.formerMember") : name,
      color: getIdentityColor(index),
      avatarUrl,
    }));
  const identitiesById = indexById(identities);

  return (playerId) =>
    identitiesById.get(resolvePlayerId(mergedIds, playerId)) ?? {
      id: playerId,
      name: t("common.unknownPlayer"),
      color: getIdentityColor(identities.length),
      avatarUrl: null,
    };
}

const PlayerDirectoryContext = createContext<GetPlayer | null>(null);

export function PlayerDirectoryProvider({
  players,
  children,
}: {
  players: readonly Player[];
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const getPlayer = useMemo(() => createPlayerDirectory(players, t), [players, t]);
  return <PlayerDirectoryContext value={getPlayer}>{children}</PlayerDirectoryContext>;
}

export function usePlayerDirectory(): GetPlayer {
  const getPlayer = use(PlayerDirectoryContext);
  if (!getPlayer) throw new Error("usePlayerDirectory was called outside PlayerDirectoryProvider");
  return getPlayer;
}
