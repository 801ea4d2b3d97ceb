import type { MatchRevision } from "@palmares/api-schema";
import { isMatchInFinishedSeason } from "@palmares/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getLocalDay, useFormatter } from "@/i18n/format";
import { createThemedStyles, getSpace } from "@/theme";
import { Button } from "@/ui/Button";
import { GameTile } from "@/ui/GameTile";
import { Column, Row } from "@/ui/Layout";
import { Text } from "@/ui/Text";

import { DifferenceList } from "./DifferenceList";
import { useMatchDifferences } from "./useMatchDifferences";
import { useMatchName } from "./useMatchName";
import { useCurrentLeague } from "../league-home/useCurrentLeague";
import { usePlayerDirectory } from "../members/playerDirectory";

interface RevisionRowProps {
  revision: MatchRevision;
  onRestore(revision: MatchRevision): void;
}

export function RevisionRow({ revision, onRestore }: RevisionRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDay, formatTime } = useFormatter();
  const league = useCurrentLeague();
  const getPlayer = usePlayerDirectory();
  const getMatchName = useMatchName();
  const getDifferences = useMatchDifferences();

  const { action, userId, createdAt, replacedVersion, resultingVersion } = revision;
  const author = league.records.players.find((player) => userId && player.userId === userId);
  const name = author ? getPlayer(author.id).name : t("common.formerMember");
  const day = formatDay(getLocalDay(new Date(createdAt)), "short");
  const game = league.gamesById.get(resultingVersion.gameId);
  const isEdit = action === "edit" || action === "conflict";

  function canRestore(): boolean {
    const match = league.matchesById.get(revision.matchId);
    if (!match || !league.isOwner || league.readOnlyReason) return false;
    if (isMatchInFinishedSeason(league.records.championships, match)) return false;
    if (match.deletedAt !== null) return action === "delete";
    return isEdit && getDifferences(replacedVersion, match).length > 0;
  }

  return (
    <Row gap={3} align="flex-start" style={styles.row}>
      <GameTile game={game ?? { name: t("sync.unknownGame"), thumbnailUrl: null }} size={44} />
      <Column gap={2} fill>
        <Column gap={0.5}>
          <Text variant="itemTitle">{getMatchName(league, resultingVersion)}</Text>
          <Text variant="caption" color="textMuted">
            {`${t(`sync.audit.${action}`, { name })} · ${day}, ${formatTime(createdAt)}`}
          </Text>
        </Column>
        {isEdit && (
          <DifferenceList
            differences={getDifferences(resultingVersion, replacedVersion)}
            hasBaseline
          />
        )}
        {canRestore() && (
          <Button
            variant="link"
            label={t(isEdit ? "sync.audit.restoreVersion" : "sync.audit.restoreMatch")}
            onPress={() => onRestore(revision)}
            style={styles.restore}
          />
        )}
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingVertical: getSpace(3.5), borderBottomWidth: 1, borderBottomColor: colors.border },
  restore: { alignSelf: "flex-start", marginVertical: -getSpace(2.5) },
}));
