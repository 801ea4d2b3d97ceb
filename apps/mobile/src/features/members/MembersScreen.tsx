import type { Player } from "@palmares/api-schema";
import { isActiveMember } from "@palmares/core";
import { FlashList } from "@shopify/flash-list";
import { useRouter } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { getSpace, GUTTER } from "@/theme";
import { Button } from "@/ui/Button";
import { Icon } from "@/ui/Icon";
import { ListRow } from "@/ui/ListRow";
import { Text } from "@/ui/Text";

import { AddGuestSheet } from "./AddGuestSheet";
import { PlayerActions } from "./PlayerActions";
import { PlayerAvatar } from "./PlayerAvatar";
import { usePlayerDirectory } from "./playerDirectory";
import { isGuest } from "./playerKinds";
import { PlayerRow } from "./PlayerRow";
import { useSortedPlayers } from "./useSortedPlayers";
import { useCanManage } from "../league-home/leagueAccess";
import { LeagueTabScreen } from "../league-home/LeagueTabScreen";
import { useCurrentLeague } from "../league-home/useCurrentLeague";

const SECTION_NAMES = ["member", "guest", "archived", "merged"] as const;

type SectionName = (typeof SECTION_NAMES)[number];
type MemberListItem = Player | { id: SectionName; playerCount: number };

function getSectionName(player: Player): SectionName {
  if (player.mergedIntoId !== null) return "merged";
  if (player.archivedAt !== null) return "archived";
  return isActiveMember(player) ? "member" : "guest";
}

/** A member who has left, or whose account was deleted, has only a profile. */
function hasOwnerActions(player: Player): boolean {
  if (player.isFormerMember) return false;
  return isGuest(player) || isActiveMember(player) || player.mergedIntoId !== null;
}

function buildListItems(players: Player[]): MemberListItem[] {
  return SECTION_NAMES.flatMap((id): MemberListItem[] => {
    const sectionPlayers = players.filter((player) => getSectionName(player) === id);
    if (sectionPlayers.length === 0) return [];
    return [{ id, playerCount: sectionPlayers.length }, ...sectionPlayers];
  });
}

export function MembersScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { records, currentPlayer, readOnlyReason } = useCurrentLeague();
  const canManage = useCanManage();
  const getPlayer = usePlayerDirectory();
  const items = buildListItems(useSortedPlayers());
  const [isAddingGuest, setIsAddingGuest] = useState(false);
  const [selectedPlayer, setSelectedPlayer] = useState<Player | null>(null);

  function renderItem({ item }: { item: MemberListItem }): ReactElement {
    if ("playerCount" in item) {
      return (
        <Text variant="label" color="textMuted" role="heading" style={styles.sectionTitle}>
          {t(`members.${item.id}Section`, { count: item.playerCount })}
        </Text>
      );
    }
    const { id: resolvedId, name: resolvedName } = getPlayer(item.id);
    const hasActions = canManage && item.id !== currentPlayer?.id && hasOwnerActions(item);
    const trailing = (
      <Icon icon={hasActions ? Ellipsis : ChevronRight} size={18} color="textMuted" />
    );
    const selectPlayer = (): void => {
      if (hasActions) setSelectedPlayer(item);
      else router.navigate(`/league/${records.league.id}/player/${resolvedId}`);
    };
    if (item.mergedIntoId === null) {
      return <PlayerRow playerId={item.id} trailing={trailing} onPress={selectPlayer} />;
    }
    return (
      <ListRow
        title={item.isFormerMember ? t("common.formerMember") : item.name}
        subtitle={t("members.mergedInto", { name: resolvedName })}
        leading={<PlayerAvatar playerId={item.id} />}
        trailing={trailing}
        onPress={selectPlayer}
      />
    );
  }

  const footer = !readOnlyReason && (
    <Button icon={Plus} label={t("members.add.action")} onPress={() => setIsAddingGuest(true)} />
  );

  return (
    <LeagueTabScreen footer={footer} isScrollable={false}>
      <FlashList
        data={items}
        keyExtractor={(item) => item.id}
        getItemType={(item) => ("playerCount" in item ? "heading" : "player")}
        renderItem={renderItem}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
      />
      <AddGuestSheet isOpen={isAddingGuest} onClose={() => setIsAddingGuest(false)} />
      {selectedPlayer && (
        <PlayerActions player={selectedPlayer} onClose={() => setSelectedPlayer(null)} />
      )}
    </LeagueTabScreen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER, paddingBottom: getSpace(4) },
  sectionTitle: { paddingTop: getSpace(4), paddingBottom: getSpace(1) },
});
