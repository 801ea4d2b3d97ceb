import type { SeasonRecap } from "@palmares/core";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useCurrentLeague } from "@/features/league-home/useCurrentLeague";
import { usePlayerDirectory } from "@/features/members/playerDirectory";
import { createThemedStyles, getSpace } from "@/theme";
import { Column, Row } from "@/ui/Layout";
import { SignedNumber } from "@/ui/SignedNumber";
import { Text } from "@/ui/Text";

export function SeasonHighlights({ recap }: { recap: SeasonRecap }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { gamesById } = useCurrentLeague();
  const getPlayer = usePlayerDirectory();
  const { biggestUpset: upset, mostPlayedGame, largestRatingGain } = recap;
  const game = mostPlayedGame && gamesById.get(mostPlayedGame.gameId);
  return (
    <Column style={styles.list}>
      {upset && (
        <Highlight
          label={t("shareCards.season.biggestUpset")}
          detail={t("shareCards.season.upsetDetail", {
            opponent: getPlayer(upset.opponentId).name,
            gap: upset.ratingGap,
          })}
        >
          {getPlayer(upset.winner.playerId).name}{" "}
          <SignedNumber
            variant="itemTitle"
            value={upset.winner.ratingAfter - upset.winner.ratingBefore}
          />
        </Highlight>
      )}
      {largestRatingGain && (
        <Highlight label={t("shareCards.season.largestRatingGain")}>
          {getPlayer(largestRatingGain.playerId).name}{" "}
          <SignedNumber variant="itemTitle" value={largestRatingGain.ratingGain} />
        </Highlight>
      )}
      {game && (
        <Highlight label={t("shareCards.season.mostPlayedGame")}>
          {game.name}{" "}
          <Text variant="caption" color="textMuted">
            ×{mostPlayedGame.matchCount}
          </Text>
        </Highlight>
      )}
    </Column>
  );
}

interface HighlightProps {
  label: string;
  detail?: string;
  children: ReactNode;
}

function Highlight({ label, detail, children }: HighlightProps): ReactElement {
  const styles = useStyles();
  return (
    <Column accessible style={styles.highlight}>
      <Row justify="space-between" wrap style={styles.line}>
        <Text variant="label" color="textMuted">
          {label}
        </Text>
        <Text variant="itemTitle">{children}</Text>
      </Row>
      {detail !== undefined && (
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { borderTopWidth: 1, borderTopColor: colors.border },
  highlight: {
    paddingVertical: getSpace(2.5),
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  line: { columnGap: getSpace(3) },
}));
