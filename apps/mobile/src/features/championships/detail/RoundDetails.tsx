import type { Championship } from "@palmares/api-schema";
import type { RoundResult } from "@palmares/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useCanManage } from "@/features/league-home/leagueAccess";
import { useCurrentLeague } from "@/features/league-home/useCurrentLeague";
import { useSaveLeagueChanges } from "@/features/league-home/useSaveLeagueChanges";
import { MatchRow } from "@/features/matches/MatchRow";
import { createThemedStyles, getSpace } from "@/theme";
import { Button } from "@/ui/Button";
import { ButtonRow } from "@/ui/ButtonRow";
import { Column } from "@/ui/Layout";
import { Text } from "@/ui/Text";

import { LogMatchButton } from "./LogMatchButton";

interface RoundDetailsProps {
  championship: Championship;
  result: RoundResult;
}

export function RoundDetails({ championship, result }: RoundDetailsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { gamesById, matchesById, readOnlyReason } = useCurrentLeague();
  const saveChanges = useSaveLeagueChanges();
  const canManage = useCanManage();
  const { round, outcomes } = result;
  const isOpen = round.status === "open";
  const hasActions = championship.status === "active" && readOnlyReason === null;

  function toggleRoundStatus(): void {
    const type = isOpen ? "round.close" : "round.open";
    saveChanges([{ type, championshipId: championship.id, roundId: round.id }]);
  }

  return (
    <Column gap={3} style={styles.details}>
      <Column>
        {outcomes.map(({ match }) => (
          <MatchRow
            key={match.id}
            match={match}
            game={gamesById.get(match.gameId)}
            syncState={matchesById.get(match.id)?.syncState}
          />
        ))}
        {outcomes.length === 0 && (
          <Text variant="caption" color="textMuted">
            {t("championships.round.noMatches")}
          </Text>
        )}
      </Column>
      {hasActions && !isOpen && (
        <Text variant="caption" color="textMuted">
          {t("championships.round.closedNote")}
        </Text>
      )}
      {hasActions && (isOpen || canManage) && (
        <ButtonRow>
          {isOpen && <LogMatchButton round={round} />}
          {canManage && (
            <Button
              variant="secondary"
              label={t(`championships.round.${isOpen ? "close" : "reopen"}`)}
              onPress={toggleRoundStatus}
            />
          )}
        </ButtonRow>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  details: {
    marginBottom: getSpace(3),
    paddingLeft: getSpace(3),
    borderLeftWidth: 2,
    borderLeftColor: colors.accent,
  },
}));
