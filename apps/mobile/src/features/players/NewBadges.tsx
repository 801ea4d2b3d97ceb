import { BADGE_CODES, getMatchBadges } from "@palmares/core";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import Animated, { ZoomIn } from "react-native-reanimated";

import { useFormatter } from "@/i18n/format";
import { useServices } from "@/services/context";
import { Card } from "@/ui/Card";
import { Column, Row } from "@/ui/Layout";
import { Text } from "@/ui/Text";

import { BadgeArtwork } from "./BadgeArtwork";
import { useCurrentLeague } from "../league-home/useCurrentLeague";
import { usePlayerDirectory } from "../members/playerDirectory";

const ENTER_DELAY_MS = 500;

/** The badges that `matchId` earned, one row for each badge. Renders nothing when there are none. */
export function NewBadges({ matchId }: { matchId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { formatList } = useFormatter();
  const { haptics } = useServices();
  const getPlayer = usePlayerDirectory();
  const badges = getMatchBadges(useCurrentLeague().replay, matchId);
  const hasBadges = badges.length > 0;

  useEffect(() => {
    if (!hasBadges) return;
    const timeout = setTimeout(() => haptics.play("impact"), ENTER_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [hasBadges, haptics]);

  if (!hasBadges) return null;
  return (
    <Card isFramed>
      {BADGE_CODES.map((code) => {
        const playerNames = badges
          .filter((badge) => badge.code === code)
          .map((badge) => getPlayer(badge.playerId).name);
        if (playerNames.length === 0) return null;
        const badgeName = t(`players.badges.names.${code}`);
        const label = `${t("players.badges.newBadge")}: ${badgeName}, ${formatList(playerNames)}`;
        return (
          <Row key={code} gap={3} accessible aria-label={label}>
            <Animated.View entering={ZoomIn.delay(ENTER_DELAY_MS)}>
              <BadgeArtwork code={code} size={60} />
            </Animated.View>
            <Column fill>
              <Text variant="label" color="accentText">
                {t("players.badges.newBadge")}
              </Text>
              <Text variant="itemTitle">{badgeName}</Text>
              <Text variant="caption" color="textMuted">
                {formatList(playerNames)}
              </Text>
            </Column>
          </Row>
        );
      })}
    </Card>
  );
}
