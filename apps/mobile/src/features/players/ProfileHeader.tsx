import { getStandings, type PlayerProfile } from "@palmares/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useFormatter } from "@/i18n/format";
import { useStartOfToday } from "@/services/useStartOfToday";
import { getSpace } from "@/theme";
import { Column, Row } from "@/ui/Layout";
import { SignedNumber } from "@/ui/SignedNumber";
import { Text } from "@/ui/Text";

import { useCurrentLeague } from "../league-home/useCurrentLeague";
import { PlayerAvatar } from "../members/PlayerAvatar";
import { usePlayerDirectory } from "../members/playerDirectory";
import { getPeriodStart } from "../standings/periods";

export function ProfileHeader({ profile }: { profile: PlayerProfile }): ReactElement {
  const { playerId, rating, matchesPlayed } = profile;
  const { t } = useTranslation();
  const { formatOrdinal } = useFormatter();
  const todayMs = useStartOfToday();
  const { replay } = useCurrentLeague();
  const { name } = usePlayerDirectory()(playerId);

  const standings = getStandings(replay, { since: getPeriodStart("last30Days", todayMs) });
  const standing = standings.find(({ player }) => player.id === playerId);
  const ratingChange = standing?.ratingChange ?? null;
  const total = standings.filter(({ rank }) => rank !== null).length;
  const rankText = standing?.rank
    ? t("players.profile.rank", { rank: formatOrdinal(standing.rank), total })
    : t(standing?.player.archivedAt ? "standings.archived" : "standings.unranked");

  return (
    <Row gap={3}>
      <PlayerAvatar playerId={playerId} size={58} />
      <Column fill>
        <Row justify="space-between" wrap style={styles.line}>
          <Text variant="screenTitle" role="heading">
            {name}
          </Text>
          <Text
            variant="largeValue"
            color="accentText"
            aria-label={t("players.profile.ratingLabel", { rating })}
          >
            {rating}
          </Text>
        </Row>
        <Row justify="space-between" wrap style={styles.line}>
          <Text variant="caption" color="textMuted">
            {rankText} · {t("common.matchCount", { count: matchesPlayed })}
          </Text>
          {ratingChange !== null && (
            <Text variant="caption" color="textMuted">
              <SignedNumber value={ratingChange} /> {t("players.profile.inLast30Days")}
            </Text>
          )}
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ line: { columnGap: getSpace(2) } });
