import { type Duel, getMatchDay, getRivalry, getStandings } from "@palmares/core";
import Swords from "lucide-react-native/icons/swords";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "@/i18n/format";
import { EmptyState } from "@/ui/EmptyState";
import { Screen } from "@/ui/Screen";
import { TopBar } from "@/ui/TopBar";

import { ExpandableSection } from "./ExpandableSection";
import { MatchListScreen } from "./MatchListScreen";
import { type PlayerPair, resolvePlayerPair } from "./playerPair";
import { RivalryGameRow } from "./RivalryGameRow";
import { RivalryScoreboard } from "./RivalryScoreboard";
import { useCurrentLeague } from "../league-home/useCurrentLeague";
import { usePlayerDirectory } from "../members/playerDirectory";
import { useGoBack } from "../navigation/useGoBack";

export function RivalryScreen({ playerId, opponentId }: Partial<PlayerPair>): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const { replay, records, currentPlayer } = useCurrentLeague();
  const getPlayer = usePlayerDirectory();
  const goBack = useGoBack(`/league/${records.league.id}/standings`);
  const [requestedPair, setRequestedPair] = useState<Partial<PlayerPair>>({
    playerId: playerId ?? currentPlayer?.id,
    opponentId,
  });

  const candidateIds = getStandings(replay).map(({ player }) => player.id);
  const pair = resolvePlayerPair(replay, candidateIds, requestedPair);
  const topBar = <TopBar backLabel={t("common.back")} onBack={goBack} />;

  if (!pair) {
    return (
      <Screen header={topBar}>
        <EmptyState
          icon={Swords}
          title={t("players.rivalry.noOpponent.title")}
          message={t("players.rivalry.noOpponent.message")}
        />
      </Screen>
    );
  }

  function describeDuel({ match, result, opponentResult }: Duel): string {
    const leader = result.position < opponentResult.position ? result : opponentResult;
    const outcome =
      result.position === opponentResult.position
        ? t("players.rivalry.tied")
        : t("players.rivalry.ahead", { name: getPlayer(leader.playerId).name });
    return `${formatDay(getMatchDay(match), "short")} · ${outcome}`;
  }

  const rivalry = getRivalry(replay, pair.playerId, pair.opponentId);
  return (
    <MatchListScreen
      topBar={topBar}
      listTitle={t("players.rivalry.sharedMatches")}
      items={rivalry.duels}
      getSubtitle={describeDuel}
    >
      <RivalryScoreboard
        rivalry={rivalry}
        pair={pair}
        candidateIds={candidateIds}
        onChange={setRequestedPair}
      />
      {rivalry.duels.length === 0 && (
        <EmptyState
          icon={Swords}
          title={t("players.rivalry.noDuels.title")}
          message={t("players.rivalry.noDuels.message")}
        />
      )}
      <ExpandableSection
        title={t("players.rivalry.byGame")}
        items={rivalry.games}
        renderItem={(record) => <RivalryGameRow key={record.gameId} pair={pair} record={record} />}
      />
    </MatchListScreen>
  );
}
