import { MAX_MATCHES_PER_LEAGUE, MAX_PLAYERS_PER_LEAGUE } from "@palmares/core";
import {
  getSourcePlayerId,
  type ImportChoices,
  type ImportPlan,
  type ImportPreview,
  planImport,
  remapPlayer,
  type SourcePlayer,
} from "@palmares/core/import-export";
import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { getSpace, GUTTER } from "@/theme";
import { Button } from "@/ui/Button";
import { Heading } from "@/ui/Heading";
import { Column } from "@/ui/Layout";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";
import { SwitchRow } from "@/ui/SwitchRow";
import { Text } from "@/ui/Text";

import { PlayerTargetSheet } from "./PlayerTargetSheet";
import { SourcePlayerRow } from "./SourcePlayerRow";
import { useCurrentLeague } from "../league-home/useCurrentLeague";
import { usePlayerDirectory } from "../members/playerDirectory";

interface PlayersStepProps {
  header: ReactElement;
  preview: ImportPreview;
  choices: ImportChoices;
  onChange(choices: ImportChoices): void;
  onImport(plan: ImportPlan): void;
}

function PlanFooter({ plan, onImport }: { plan: ImportPlan; onImport(): void }): ReactElement {
  const { t } = useTranslation();
  const { plays, leftOutCount, skipped, exceededLimit } = plan;
  const limits = { maxMatches: MAX_MATCHES_PER_LEAGUE, maxPlayers: MAX_PLAYERS_PER_LEAGUE };
  const isGroupEmpty = plays.length + skipped.length === 0;
  return (
    <>
      {exceededLimit && (
        <Notice tone="error" message={t(`importExport.players.limits.${exceededLimit}`, limits)} />
      )}
      {skipped.length > 0 && (
        <Notice
          tone="error"
          message={t("importExport.players.clashes", { count: skipped.length })}
        />
      )}
      {leftOutCount > 0 && (
        <Text variant="caption" color="textMuted" align="center" aria-live="polite">
          {isGroupEmpty
            ? t("importExport.players.tickPlayers")
            : t("importExport.players.leftOut", { count: leftOutCount })}
        </Text>
      )}
      <Button
        label={t("importExport.players.action", { count: plays.length })}
        isDisabled={plays.length === 0 || exceededLimit !== null}
        onPress={onImport}
      />
    </>
  );
}

export function PlayersStep({
  header,
  preview,
  choices,
  onChange,
  onImport,
}: PlayersStepProps): ReactElement {
  const { t } = useTranslation();
  const { records, playersById } = useCurrentLeague();
  const getPlayer = usePlayerDirectory();
  const [editedPlayer, setEditedPlayer] = useState<SourcePlayer | null>(null);
  const { playerMapping, groupPlayers, shouldArchiveVisitors } = choices;
  const leagueId = records.league.id;
  const plan = planImport(preview, records, choices);
  const visitorCount = plan.guests.filter(({ isVisitor }) => isVisitor).length;

  function getTargetName(player: SourcePlayer, targetId: string): string | null {
    if (playersById.has(targetId)) return getPlayer(targetId).name;
    if (targetId === getSourcePlayerId(leagueId, player)) return null;
    return (
      [...playerMapping.keys()].find((other) => getSourcePlayerId(leagueId, other) === targetId)
        ?.name ?? null
    );
  }

  /** The group starts with the players whom the league already has. */
  function setGroupFilter(isEnabled: boolean): void {
    const knownPlayers = [...playerMapping]
      .filter(([, id]) => playersById.has(id))
      .map(([player]) => player);
    onChange({ ...choices, groupPlayers: isEnabled ? new Set(knownPlayers) : null });
  }

  function toggleGroupPlayer(player: SourcePlayer): void {
    const players = new Set(groupPlayers);
    if (!players.delete(player)) players.add(player);
    onChange({ ...choices, groupPlayers: players });
  }

  function selectTarget(player: SourcePlayer, playerId: string): void {
    onChange({ ...choices, playerMapping: remapPlayer(playerMapping, player, playerId, records) });
    setEditedPlayer(null);
  }

  const listHeader = (
    <Column gap={2} style={styles.listHeader}>
      <Heading
        title={t("importExport.players.title")}
        subtitle={t("importExport.players.subtitle")}
      />
      <Column>
        <SwitchRow
          label={t("importExport.players.onlyGroup")}
          description={t("importExport.players.onlyGroupHelp")}
          value={groupPlayers !== null}
          onChange={setGroupFilter}
        />
        {visitorCount > 0 && (
          <SwitchRow
            label={t("importExport.players.archiveVisitors")}
            description={t("importExport.players.archiveVisitorsHelp", { count: visitorCount })}
            value={shouldArchiveVisitors}
            onChange={(value) => onChange({ ...choices, shouldArchiveVisitors: value })}
          />
        )}
      </Column>
      <Text variant="label" color="textMuted" role="heading" style={styles.sectionTitle}>
        {t("importExport.players.section")}
      </Text>
    </Column>
  );
  return (
    <Screen
      header={header}
      footer={<PlanFooter plan={plan} onImport={() => onImport(plan)} />}
      isScrollable={false}
    >
      <FlashList
        data={preview.players}
        keyExtractor={({ player }) => player.key}
        contentContainerStyle={styles.list}
        ListHeaderComponent={listHeader}
        renderItem={({ item: { player, playCount } }) => {
          const targetId = playerMapping.get(player) ?? "";
          return (
            <SourcePlayerRow
              name={player.name}
              playCount={playCount}
              targetId={targetId}
              targetName={getTargetName(player, targetId)}
              isInGroup={groupPlayers?.has(player) ?? null}
              onToggleGroup={() => toggleGroupPlayer(player)}
              onPress={() => setEditedPlayer(player)}
            />
          );
        }}
      />
      {editedPlayer && (
        <PlayerTargetSheet
          player={editedPlayer}
          mapping={playerMapping}
          onSelect={(playerId) => selectTarget(editedPlayer, playerId)}
          onClose={() => setEditedPlayer(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER, paddingBottom: getSpace(4) },
  listHeader: { paddingTop: getSpace(1) },
  sectionTitle: { paddingTop: getSpace(3) },
});
