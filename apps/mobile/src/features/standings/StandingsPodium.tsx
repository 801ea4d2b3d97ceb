import type { Standing } from "@palmares/core";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "@/i18n/format";
import { Podium, type PodiumEntry } from "@/ui/Podium";
import { SignedNumber } from "@/ui/SignedNumber";

import { PlayerAvatar } from "../members/PlayerAvatar";
import { usePlayerDirectory } from "../members/playerDirectory";

export function StandingsPodium({ standings }: { standings: readonly Standing[] }): ReactElement {
  const { t } = useTranslation();
  const { formatOrdinal } = useFormatter();
  const router = useRouter();
  const getPlayer = usePlayerDirectory();

  const entries = standings
    .slice(0, 3)
    .flatMap(({ player, rank, rating, ratingChange }): PodiumEntry[] => {
      if (rank === null) return [];
      const { name } = getPlayer(player.id);
      return [
        {
          id: player.id,
          rank,
          name,
          value: String(rating),
          detail: ratingChange !== null && (
            <SignedNumber value={ratingChange} maxFontSizeMultiplier={1.3} />
          ),
          accessibilityLabel: t("standings.podiumLabel", { rank: formatOrdinal(rank), name }),
          renderAvatar: (size) => <PlayerAvatar playerId={player.id} size={size} />,
          onPress: () => router.navigate(`/league/${player.leagueId}/player/${player.id}`),
        },
      ];
    });
  return <Podium entries={entries} />;
}
