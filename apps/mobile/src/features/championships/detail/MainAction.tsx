import type { Championship } from "@palmares/api-schema";
import { getOpenRounds } from "@palmares/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useCanManage } from "@/features/league-home/leagueAccess";
import { useSaveLeagueChanges } from "@/features/league-home/useSaveLeagueChanges";
import { useSubmitOnce } from "@/features/navigation/useSubmitOnce";
import { useSyncActions } from "@/sync";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";

import { LogMatchButton } from "./LogMatchButton";
import { useOutdatedFinishId } from "./useOutdatedFinishId";

interface MainActionProps {
  championship: Championship;
  onFinish(): void;
}

/** The next step of a draft or active championship, or who has to take it. */
export function MainAction({ championship, onFinish }: MainActionProps): ReactElement {
  const { t } = useTranslation();
  const { discardChange } = useSyncActions();
  const canManage = useCanManage();
  const outdatedFinishId = useOutdatedFinishId(championship.id);
  const [current] = getOpenRounds([championship]);

  if (championship.status === "draft") {
    if (!canManage) return <Notice message={t("championships.draft.member")} />;
    return <StartButton championshipId={championship.id} />;
  }
  if (canManage && outdatedFinishId) {
    return (
      <>
        <Button label={t("championships.finish.review")} onPress={onFinish} />
        <Button
          variant="secondary"
          label={t("championships.finish.keepPlaying")}
          onPress={() => discardChange(championship.leagueId, outdatedFinishId)}
        />
      </>
    );
  }
  if (current) return <LogMatchButton round={current.round} isPrimary />;
  if (!canManage) return <Notice message={t("championships.awaitingFinish")} />;
  return <Button label={t("championships.finish.action")} onPress={onFinish} />;
}

function StartButton({ championshipId }: { championshipId: string }): ReactElement {
  const { t } = useTranslation();
  const saveChanges = useSaveLeagueChanges();
  const startChampionship = useSubmitOnce(() =>
    saveChanges([{ type: "championship.start", championshipId }]),
  );
  return <Button label={t("championships.draft.start")} onPress={startChampionship} />;
}
