import { findRound, getMatchDay } from "@palmares/core";
import { useRouter } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useCurrentLeague } from "@/features/league-home/useCurrentLeague";
import { usePlayerDirectory } from "@/features/members/playerDirectory";
import { useFormatter } from "@/i18n/format";
import type { DeviceMatch } from "@/sync";
import { Chip } from "@/ui/Chip";
import { GameTile } from "@/ui/GameTile";
import { Icon } from "@/ui/Icon";
import { Column, Row } from "@/ui/Layout";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

import { SyncMarker } from "./SyncMarker";
import { formatRound, useMatchText } from "./useMatchText";

const MAX_LARGE_TITLE_LENGTH = 14;

/** The game, the time and the round, with links to the game and the championship. */
export function MatchHeading({ match }: { match: DeviceMatch }): ReactElement {
  const router = useRouter();
  const { formatDay, formatTime, formatDuration } = useFormatter();
  const { getGameLabel } = useMatchText();
  const { records, gamesById } = useCurrentLeague();
  const game = getGameLabel(gamesById.get(match.gameId));
  const round = findRound(records.championships, match.roundId);
  const facts = [
    formatDay(getMatchDay(match), "long"),
    formatTime(match.playedAt, match.utcOffsetMin),
    match.durationMin !== null && formatDuration(match.durationMin),
  ];
  return (
    <Column gap={3}>
      <Touchable onPress={() => router.navigate(`/league/${match.leagueId}/game/${match.gameId}`)}>
        <Row gap={3}>
          <GameTile game={game} size={64} />
          <Column gap={0.5} fill>
            <Text
              variant={game.name.length > MAX_LARGE_TITLE_LENGTH ? "sheetTitle" : "screenTitle"}
            >
              {game.name}
            </Text>
            <Text variant="caption" color="textMuted">
              {facts.filter(Boolean).join(" · ")}
            </Text>
            <SyncMarker syncState={match.syncState} />
          </Column>
          <Icon icon={ChevronRight} size={18} color="textMuted" />
        </Row>
      </Touchable>
      {round && (
        <Row>
          <Chip
            icon={Trophy}
            label={formatRound(round)}
            isSelected
            onPress={() =>
              router.navigate(`/league/${match.leagueId}/championship/${round.championship.id}`)
            }
          />
        </Row>
      )}
    </Column>
  );
}

export function LoggedBy({ match }: { match: DeviceMatch }): ReactElement {
  const { t } = useTranslation();
  const getPlayer = usePlayerDirectory();
  const { players } = useCurrentLeague().records;
  // `loggedBy` is null once that account is deleted.
  const logger = players.find(({ userId }) => userId !== null && userId === match.loggedBy);
  const name = logger ? getPlayer(logger.id).name : t("common.formerMember");
  return (
    <Text variant="caption" color="textMuted" align="center">
      {t("matches.detail.loggedBy", { name })}
    </Text>
  );
}
