import type { Championship } from "@palmares/api-schema";
import { MAX_ROUND_COUNT, type RoundResult } from "@palmares/core";
import { useRouter } from "expo-router";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Flag from "lucide-react-native/icons/flag";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useSaveLeagueChanges } from "@/features/league-home/useSaveLeagueChanges";
import { useSubmitOnce } from "@/features/navigation/useSubmitOnce";
import { useServices } from "@/services/context";
import { getChampionshipFields } from "@/sync";
import { ConfirmDialog } from "@/ui/ConfirmDialog";
import { IconButton } from "@/ui/IconButton";
import { MenuSheet } from "@/ui/MenuSheet";
import { useToast } from "@/ui/Toast";

import { getDefaultRoundName } from "../form/championshipForm";

interface OwnerMenuProps {
  championship: Championship;
  rounds: readonly RoundResult[];
  onFinish(): void;
  onDeleted(): void;
}

export function OwnerMenu({
  championship,
  rounds,
  onFinish,
  onDeleted,
}: OwnerMenuProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const showToast = useToast();
  const { createId } = useServices();
  const saveChanges = useSaveLeagueChanges();
  const [openSheet, setOpenSheet] = useState<"menu" | "delete" | null>(null);
  const { id, leagueId, name, status } = championship;

  function addRound(): void {
    const index = rounds.length;
    if (index >= MAX_ROUND_COUNT) {
      showToast(t("championships.round.limit", { max: MAX_ROUND_COUNT }));
      return;
    }
    const roundName = getDefaultRoundName(t, index);
    const record = getChampionshipFields(championship);
    record.rounds.push({ id: createId(), index, name: roundName, gameId: null });
    if (saveChanges([{ type: "championship.save", record }])) {
      showToast(t("championships.round.added", { name: roundName }));
    }
  }

  const deleteChampionship = useSubmitOnce(() => {
    const isSaved = saveChanges([{ type: "championship.delete", championshipId: id }]);
    if (isSaved) onDeleted();
    return isSaved;
  });

  return (
    <>
      <IconButton icon={Ellipsis} label={t("common.more")} onPress={() => setOpenSheet("menu")} />
      <MenuSheet
        title={name}
        isOpen={openSheet === "menu"}
        onClose={() => setOpenSheet(null)}
        items={[
          {
            icon: Pencil,
            label: t("championships.edit"),
            onPress: () => router.navigate(`/league/${leagueId}/championship/${id}/edit`),
          },
          { icon: Plus, label: t("championships.round.add"), onPress: addRound },
          status === "active" && {
            icon: Flag,
            label: t("championships.finish.action"),
            onPress: onFinish,
          },
          rounds.every(({ outcomes }) => outcomes.length === 0) && {
            icon: Trash,
            label: t("championships.delete.action"),
            isDestructive: true,
            onPress: () => setOpenSheet("delete"),
          },
        ]}
      />
      <ConfirmDialog
        isOpen={openSheet === "delete"}
        title={t("championships.delete.title", { name })}
        message={t("championships.delete.message")}
        confirmLabel={t("common.delete")}
        isDestructive
        onConfirm={deleteChampionship}
        onCancel={() => setOpenSheet(null)}
      />
    </>
  );
}
