import { getPlayerResults } from "@palmares/core";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/ui/ListRow";

import { PlayerAvatar } from "./PlayerAvatar";
import { usePlayerDirectory } from "./playerDirectory";
import { useCurrentLeague } from "../league-home/useCurrentLeague";

interface PlayerRowProps {
  playerId: string;
  onPress(): void;
  trailing?: ReactNode;
}

/** A player's name, role in the league and match count. */
export function PlayerRow({ playerId, onPress, trailing }: PlayerRowProps): ReactElement {
  const { t } = useTranslation();
  const { records, replay, playersById, currentPlayer } = useCurrentLeague();
  const { name } = usePlayerDirectory()(playerId);
  const userId = playersById.get(playerId)?.userId;
  const details = [
    playerId === currentPlayer?.id && t("members.you"),
    userId != null && userId === records.league.ownerId && t("members.owner"),
    t("common.matchCount", { count: getPlayerResults(replay, playerId).length }),
  ];
  return (
    <ListRow
      title={name}
      subtitle={details.filter(Boolean).join(" · ")}
      leading={<PlayerAvatar playerId={playerId} />}
      trailing={trailing}
      onPress={onPress}
    />
  );
}
