import type { Championship } from "@palmares/api-schema";
import { buildFinishPayload, type ChampionshipStanding, getOpenRounds } from "@palmares/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useCurrentLeague } from "@/features/league-home/useCurrentLeague";
import { useSaveLeagueChanges } from "@/features/league-home/useSaveLeagueChanges";
import { useSubmitOnce } from "@/features/navigation/useSubmitOnce";
import { useServices } from "@/services/context";
import { ConfirmDialog } from "@/ui/ConfirmDialog";
import { Notice } from "@/ui/Notice";

import { StandingsTable } from "./StandingsTable";

interface FinishDialogProps {
  championship: Championship;
  standings: readonly ChampionshipStanding[];
  isOpen: boolean;
  onClose(): void;
}

/** Shows the standings that a finish would store. They stay live while it is open. */
export function FinishDialog({
  championship,
  standings,
  isOpen,
  onClose,
}: FinishDialogProps): ReactElement {
  const { t } = useTranslation();
  const { getTime } = useServices();
  const { replay } = useCurrentLeague();
  const saveChanges = useSaveLeagueChanges();
  const openRoundCount = getOpenRounds([championship]).length;

  const finishChampionship = useSubmitOnce(() => {
    const finishedAt = new Date(getTime()).toISOString();
    const payload = buildFinishPayload(replay, championship);
    return saveChanges([{ type: "championship.finish", finishedAt, ...payload }]);
  });

  return (
    <ConfirmDialog
      isOpen={isOpen && standings.length > 0}
      title={t("championships.finish.title", { name: championship.name })}
      message={t("championships.finish.message")}
      confirmLabel={t("championships.finish.confirm")}
      onConfirm={finishChampionship}
      onCancel={onClose}
    >
      {openRoundCount > 0 && (
        <Notice message={t("championships.finish.openRounds", { count: openRoundCount })} />
      )}
      <StandingsTable title={t("championships.table.final")} standings={standings} />
    </ConfirmDialog>
  );
}
