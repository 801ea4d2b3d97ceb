import type { Player } from "@palmares/api-schema";
import { isActiveMember } from "@palmares/core";
import { useRouter } from "expo-router";
import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import Crown from "lucide-react-native/icons/crown";
import Merge from "lucide-react-native/icons/merge";
import Pencil from "lucide-react-native/icons/pencil";
import Split from "lucide-react-native/icons/split";
import UserMinus from "lucide-react-native/icons/user-minus";
import UserRound from "lucide-react-native/icons/user-round";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { type ChangeInput, getPlayerFields } from "@/sync";
import { Column } from "@/ui/Layout";
import { MenuRow } from "@/ui/MenuRow";
import { runAfterSheetCloses, Sheet } from "@/ui/Sheet";

import { RemoveMemberDialog, TransferOwnershipDialog } from "./MemberDialogs";
import { MergeGuestDialog, UndoMergeDialog } from "./MergeDialogs";
import { NameSheet } from "./NameSheet";
import { usePlayerDirectory } from "./playerDirectory";
import { isGuest } from "./playerKinds";
import { useCurrentLeague } from "../league-home/useCurrentLeague";
import { useSaveLeagueChanges } from "../league-home/useSaveLeagueChanges";

type Step = "menu" | "rename" | "merge" | "unmerge" | "transfer" | "remove";

/** What the owner can do with another player. Render it only while a player is selected. */
export function PlayerActions({
  player,
  onClose,
}: {
  player: Player;
  onClose(): void;
}): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const { isLocal } = useCurrentLeague();
  const getPlayer = usePlayerDirectory();
  const saveChanges = useSaveLeagueChanges();
  const [step, setStep] = useState<Step | null>("menu");
  const isArchived = player.archivedAt !== null;

  function openStep(nextStep: Step): void {
    setStep(null);
    runAfterSheetCloses(() => setStep(nextStep));
  }

  function saveAndClose(change: ChangeInput): void {
    saveChanges([change]);
    onClose();
  }

  function openProfile(): void {
    onClose();
    router.navigate(`/league/${player.leagueId}/player/${getPlayer(player.id).id}`);
  }

  if (step === "merge") return <MergeGuestDialog player={player} onClose={onClose} />;
  if (step === "unmerge") return <UndoMergeDialog player={player} onClose={onClose} />;
  if (step === "transfer") return <TransferOwnershipDialog player={player} onClose={onClose} />;
  if (step === "remove") return <RemoveMemberDialog player={player} onClose={onClose} />;
  if (step === "rename") {
    return (
      <NameSheet
        title={t("members.rename")}
        initialName={player.name}
        onSubmit={(name) =>
          saveAndClose({ type: "player.save", record: { ...getPlayerFields(player), name } })
        }
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet isOpen={step === "menu"} title={player.name} onClose={onClose}>
      <Column>
        <MenuRow icon={UserRound} label={t("members.viewProfile")} onPress={openProfile} />
        {isGuest(player) && (
          <>
            <MenuRow icon={Pencil} label={t("members.rename")} onPress={() => openStep("rename")} />
            <MenuRow
              icon={isArchived ? ArchiveRestore : Archive}
              label={t(isArchived ? "members.unarchive" : "members.archive")}
              description={isArchived ? undefined : t("members.archiveDescription")}
              onPress={() =>
                saveAndClose({
                  type: isArchived ? "player.unarchive" : "player.archive",
                  playerId: player.id,
                })
              }
            />
          </>
        )}
        {isGuest(player) && !isLocal && (
          <MenuRow
            icon={Merge}
            label={t("members.merge.action")}
            description={t("members.merge.description")}
            onPress={() => openStep("merge")}
          />
        )}
        {player.mergedIntoId !== null && (
          <MenuRow
            icon={Split}
            label={t("members.unmerge.action")}
            onPress={() => openStep("unmerge")}
          />
        )}
        {isActiveMember(player) && (
          <>
            <MenuRow
              icon={Crown}
              label={t("members.transfer.action")}
              onPress={() => openStep("transfer")}
            />
            <MenuRow
              isDestructive
              icon={UserMinus}
              label={t("members.remove.action")}
              onPress={() => openStep("remove")}
            />
          </>
        )}
      </Column>
    </Sheet>
  );
}
