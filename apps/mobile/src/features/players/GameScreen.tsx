import type { Game } from "@palmares/api-schema";
import { getGameSummary, getMatchDay, getStandings, type MatchOutcome } from "@palmares/core";
import Dices from "lucide-react-native/icons/dices";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "@/i18n/format";
import { EmptyState } from "@/ui/EmptyState";
import { GameTile } from "@/ui/GameTile";
import { Heading } from "@/ui/Heading";
import { Column, Row } from "@/ui/Layout";

import { ExpandableSection } from "./ExpandableSection";
import { GameRecordCard, GameStatistics } from "./GameStatistics";
import { MatchListScreen } from "./MatchListScreen";
import { LeagueTopBar } from "../league-home/LeagueTopBar";
import { useCurrentLeague } from "../league-home/useCurrentLeague";
import { useMatchText } from "../matches/useMatchText";
import { NotFoundScreen } from "../navigation/NotFoundScreen";
import { StandingRow } from "../standings/StandingRow";

export function GameScreen({ gameId }: { gameId: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const { describeOutcome } = useMatchText();
  const { replay, gamesById } = useCurrentLeague();
  const game = gamesById.get(gameId);
  if (!game) return <NotFoundScreen />;

  function describeMatch({ match }: MatchOutcome): string {
    return `${formatDay(getMatchDay(match), "short")} · ${describeOutcome(match, "won")}`;
  }

  const summary = getGameSummary(replay, gameId);
  return (
    <MatchListScreen
      topBar={<LeagueTopBar />}
      listTitle={t("players.game.matches")}
      items={summary.outcomes}
      getSubtitle={describeMatch}
    >
      <GameHeading game={game} />
      {summary.recordResult && <GameRecordCard result={summary.recordResult} />}
      {summary.outcomes.length > 0 ? (
        <GameStatistics summary={summary} />
      ) : (
        <EmptyState
          icon={Dices}
          title={t("players.game.empty.title")}
          message={t("players.game.empty.message")}
        />
      )}
      <ExpandableSection
        title={t("players.game.standings")}
        items={getStandings(replay, { gameId }).filter(({ matchesPlayed }) => matchesPlayed > 0)}
        renderItem={(standing) => <StandingRow key={standing.player.id} standing={standing} />}
      />
    </MatchListScreen>
  );
}

function GameHeading({ game }: { game: Game }): ReactElement {
  const { t } = useTranslation();
  const { minPlayers: min, maxPlayers: max } = game;
  const facts = [
    game.year,
    min && min === max && t("common.playerCount", { count: min }),
    min && max && min < max && t("players.game.playerRange", { min, max }),
    game.isLowestScoreBest && t("players.game.lowestWins"),
  ];
  return (
    <Row gap={3}>
      <GameTile game={game} size={64} />
      <Column fill>
        <Heading title={game.name} subtitle={facts.filter(Boolean).join(" · ") || undefined} />
      </Column>
    </Row>
  );
}
