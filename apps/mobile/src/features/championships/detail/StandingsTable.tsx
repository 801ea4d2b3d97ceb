import type { ChampionshipStanding } from "@palmares/core";
import Scale from "lucide-react-native/icons/scale";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PlayerAvatar } from "@/features/members/PlayerAvatar";
import { usePlayerDirectory } from "@/features/members/playerDirectory";
import { usePagedItems } from "@/features/players/usePagedItems";
import { useFormatter } from "@/i18n/format";
import { createThemedStyles, getSpace } from "@/theme";
import { Icon } from "@/ui/Icon";
import { Column, Row } from "@/ui/Layout";
import { Text } from "@/ui/Text";

interface StandingsTableProps {
  title: string;
  standings: readonly ChampionshipStanding[];
}

// The figures stay under their column headings, which leaves the names room to scale.
const MAX_COLUMN_FONT_SCALE = 1.2;
const MAX_FULL_SIZE_NAME_LENGTH = 10;

export function StandingsTable({ title, standings }: StandingsTableProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { visibleItems: visibleStandings, showMoreButton } = usePagedItems(standings);
  const headingProps = {
    variant: "label",
    color: "textMuted",
    maxFontSizeMultiplier: MAX_COLUMN_FONT_SCALE,
  } as const;
  return (
    <Column>
      <Row gap={2}>
        <Text {...headingProps} role="heading" style={styles.fill}>
          {title}
        </Text>
        <Text {...headingProps} aria-hidden style={styles.figure}>
          {t("championships.table.rounds")}
        </Text>
        <Text {...headingProps} aria-hidden style={[styles.figure, styles.points]}>
          {t("championships.table.points")}
        </Text>
      </Row>
      {visibleStandings.map((standing, index) => (
        <StandingRow key={standing.playerId} standing={standing} hasDivider={index > 0} />
      ))}
      {showMoreButton}
      <TiebreakNotes standings={visibleStandings} />
    </Column>
  );
}

interface StandingRowProps {
  standing: ChampionshipStanding;
  hasDivider: boolean;
}

function StandingRow({ standing, hasDivider }: StandingRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatOrdinal } = useFormatter();
  const { playerId, rank, points, roundWinCount } = standing;
  const { name } = usePlayerDirectory()(playerId);
  const label = t("championships.table.row", {
    position: formatOrdinal(rank),
    name,
    points: t("championships.points", { count: points }),
    roundWins: t("championships.roundWins", { count: roundWinCount }),
  });
  const figureProps = { maxFontSizeMultiplier: MAX_COLUMN_FONT_SCALE };
  return (
    <Row accessible aria-label={label} gap={2} style={[styles.row, hasDivider && styles.divider]}>
      <Text {...figureProps} variant="smallValue" color="accentText" style={styles.rank}>
        {rank}
      </Text>
      <PlayerAvatar playerId={playerId} size={30} />
      <Text
        variant="itemTitle"
        style={[
          styles.fill,
          styles.name,
          name.length > MAX_FULL_SIZE_NAME_LENGTH && styles.longName,
        ]}
      >
        {name}
      </Text>
      <Text {...figureProps} variant="caption" color="textMuted" style={styles.figure}>
        {roundWinCount}
      </Text>
      <Text {...figureProps} variant="statValue" style={[styles.figure, styles.points]}>
        {points}
      </Text>
    </Row>
  );
}

function TiebreakNotes({ standings }: Pick<StandingsTableProps, "standings">): ReactElement[] {
  const { t } = useTranslation();
  const styles = useStyles();
  const getPlayer = usePlayerDirectory();
  return standings.flatMap(({ playerId, points, tiebreak }, index) => {
    const next = standings[index + 1];
    // After one large match, everyone outside the points table is level on zero.
    if (tiebreak === null || !next || points === 0) return [];
    const names = { name: getPlayer(playerId).name, other: getPlayer(next.playerId).name };
    return (
      <Row key={playerId} gap={2.5} style={[styles.note, styles.divider]}>
        <Icon icon={Scale} size={16} />
        <Text variant="caption" color="textMuted">
          {t(`championships.table.tiebreak.${tiebreak}`, names)}
        </Text>
      </Row>
    );
  });
}

const useStyles = createThemedStyles((colors) => ({
  row: { minHeight: 52, paddingVertical: getSpace(2) },
  note: { paddingVertical: getSpace(2.5) },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
  fill: { flex: 1, minWidth: 0 },
  rank: { minWidth: 18, flexShrink: 0 },
  name: { marginLeft: getSpace(1) },
  longName: { marginLeft: 0, fontSize: 15, lineHeight: 20 },
  figure: { flexShrink: 0, textAlign: "right" },
  points: { minWidth: 58 },
}));
