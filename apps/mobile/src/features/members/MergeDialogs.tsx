import type { Player } from "@palmares/api-schema";
import { canReceiveResults } from "@palmares/core";
import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useApi } from "@/api";
import { mergeGuest, undoMerge } from "@/api/leagues";
import { runAfterSheetCloses, Sheet } from "@/ui/Sheet";

import type { PlayerDialogProps } from "./MemberDialogs";
import { usePlayerDirectory } from "./playerDirectory";
import { PlayerRow } from "./PlayerRow";
import { useSharedMatchMessage } from "./useSharedMatchMessage";
import { useSortedPlayers } from "./useSortedPlayers";
import { RequestDialog } from "../league-home/RequestDialog";

export function MergeGuestDialog({ player, onClose }: PlayerDialogProps): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const describeError = useSharedMatchMessage();
  const [isPicking, setIsPicking] = useState(true);
  const [target, setTarget] = useState<Player | null>(null);
  const candidates = useSortedPlayers().filter(
    (candidate) => candidate.id !== player.id && canReceiveResults(candidate),
  );

  function selectTarget(candidate: Player): void {
    setIsPicking(false);
    runAfterSheetCloses(() => setTarget(candidate));
  }

  if (target) {
    const path = { leagueId: player.leagueId, playerId: player.id };
    return (
      <RequestDialog
        title={t("members.merge.title", { name: player.name, target: target.name })}
        message={t("members.merge.message")}
        confirmLabel={t("members.merge.confirm")}
        sendRequest={() => mergeGuest(api, path, target.id)}
        describeError={describeError}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      isOpen={isPicking}
      title={t("members.merge.pickTitle", { name: player.name })}
      isScrollable={false}
      onClose={onClose}
    >
      <FlashList
        data={candidates}
        keyExtractor={(candidate) => candidate.id}
        renderItem={({ item }) => (
          <PlayerRow playerId={item.id} onPress={() => selectTarget(item)} />
        )}
      />
    </Sheet>
  );
}

export function UndoMergeDialog({ player, onClose }: PlayerDialogProps): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const target = usePlayerDirectory()(player.mergedIntoId ?? player.id);
  return (
    <RequestDialog
      title={t("members.unmerge.title", { name: player.name })}
      message={t("members.unmerge.message", { target: target.name })}
      confirmLabel={t("members.unmerge.action")}
      sendRequest={() => undoMerge(api, { leagueId: player.leagueId, playerId: player.id })}
      onClose={onClose}
    />
  );
}
