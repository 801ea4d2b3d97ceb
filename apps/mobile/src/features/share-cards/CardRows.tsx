import { MAX_PARTICIPANT_COUNT } from "@palmares/core";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { PlayerAvatar } from "@/features/members/PlayerAvatar";
import { usePlayerDirectory } from "@/features/members/playerDirectory";
import { useFormatter } from "@/i18n/format";
import { createThemedStyles, getSpace } from "@/theme";
import { Column, Row } from "@/ui/Layout";
import { Podium } from "@/ui/Podium";
import { Text } from "@/ui/Text";

interface CardRow {
  playerId: string;
  /** Null where the players are not ranked, as in a cooperative match. */
  rank: number | null;
  detail?: string;
  value?: ReactNode;
}

export interface RankedRow extends CardRow {
  rank: number;
  value: string;
}

const PODIUM_SIZE = 3;

export function CardRows({ rows }: { rows: readonly CardRow[] }): ReactElement {
  const styles = useStyles();
  const getPlayer = usePlayerDirectory();
  return (
    <Column style={styles.list}>
      {rows.map(({ playerId, rank, detail, value }) => (
        <Row key={playerId} gap={2} style={styles.row}>
          {rank !== null && (
            <Text variant="smallValue" color="accentText" style={styles.rank}>
              {rank}
            </Text>
          )}
          <PlayerAvatar playerId={playerId} size={26} />
          <Column fill>
            <Text variant="itemTitle" style={styles.name}>
              {getPlayer(playerId).name}
            </Text>
            {detail !== undefined && (
              <Text variant="caption" color="textMuted">
                {detail}
              </Text>
            )}
          </Column>
          {value !== undefined && (
            <Text variant="smallValue" align="right" style={styles.value}>
              {value}
            </Text>
          )}
        </Row>
      ))}
    </Column>
  );
}

export function CardPodium({ rows }: { rows: readonly RankedRow[] }): ReactElement {
  const { t } = useTranslation();
  const { formatOrdinal } = useFormatter();
  const getPlayer = usePlayerDirectory();
  const entries = rows.slice(0, PODIUM_SIZE).map(({ playerId, rank, value, detail }) => {
    const { name } = getPlayer(playerId);
    const position = formatOrdinal(rank);
    return {
      id: playerId,
      rank,
      name,
      value,
      detail: (
        <Text variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={1.3}>
          {detail}
        </Text>
      ),
      accessibilityLabel: t("shareCards.podiumStep", { position, name, value }),
      renderAvatar: (size: number) => <PlayerAvatar playerId={playerId} size={size} />,
    };
  });
  return <Podium entries={entries} />;
}

/** The rows after the podium, up to a full table of players, then a count of the others. */
export function CardRunnersUp({ rows }: { rows: readonly RankedRow[] }): ReactElement | null {
  const { t } = useTranslation();
  if (rows.length <= PODIUM_SIZE) return null;
  const omittedCount = rows.length - MAX_PARTICIPANT_COUNT;
  const listedRows = rows
    .slice(PODIUM_SIZE, MAX_PARTICIPANT_COUNT)
    .map(({ playerId, rank, value }) => ({ playerId, rank, value }));
  return (
    <Column gap={2}>
      <CardRows rows={listedRows} />
      {omittedCount > 0 && (
        <Text variant="caption" color="textMuted" align="center">
          {t("shareCards.morePlayers", { count: omittedCount })}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { borderTopWidth: 1, borderTopColor: colors.border },
  row: { paddingVertical: getSpace(1.5), borderBottomWidth: 1, borderBottomColor: colors.border },
  rank: { minWidth: 18, flexShrink: 0 },
  name: { fontSize: 16, lineHeight: 20 },
  value: { flexShrink: 0 },
}));
