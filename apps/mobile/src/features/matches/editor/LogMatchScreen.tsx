import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useCurrentLeague } from "@/features/league-home/useCurrentLeague";
import { NotFoundScreen } from "@/features/navigation/NotFoundScreen";
import { StepHeader } from "@/features/navigation/StepHeader";
import { useDiscardGuard } from "@/features/navigation/useDiscardGuard";
import { useGoBack } from "@/features/navigation/useGoBack";
import { useUserId } from "@/sync";
import { useToast } from "@/ui/Toast";

import { getEditRefusalCode } from "../matchAccess";
import { MatchUnavailableScreen } from "../MatchUnavailableScreen";
import { EDITOR_STEPS, type LogMatchParams } from "./editorState";
import { GameStep } from "./GameStep";
import { PlayersStep } from "./PlayersStep";
import { ResultStep } from "./ResultStep";
import { useMatchEditor } from "./useMatchEditor";

export function LogMatchScreen({ params }: { params: LogMatchParams }): ReactElement {
  const { t } = useTranslation();
  const league = useCurrentLeague();
  const userId = useUserId();
  const title = t("matches.editor.lockedTitle");
  if (league.readOnlyReason !== null) {
    return <MatchUnavailableScreen title={title} message={t("matches.editor.readOnly")} />;
  }
  if (params.matchId !== undefined) {
    const match = league.matchesById.get(params.matchId);
    if (!match || match.deletedAt !== null) return <NotFoundScreen />;
    const code = getEditRefusalCode(league, match, userId);
    if (code !== null)
      return <MatchUnavailableScreen title={title} message={t(`errors.${code}`)} />;
  }
  return <Editor key={params.matchId} params={params} />;
}

function Editor({ params }: { params: LogMatchParams }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const showToast = useToast();
  const leagueId = useCurrentLeague().records.league.id;
  const goBack = useGoBack(`/league/${leagueId}/matches`);
  const editor = useMatchEditor(params);
  const { discardDialog, leaveForm } = useDiscardGuard(editor.isDirty, editor.discard);

  function finishEditing(): void {
    if (editor.original === null) {
      leaveForm(() => router.replace(`/league/${leagueId}/saved/${editor.draft.id}`));
      return;
    }
    showToast(t("matches.editor.updated"));
    leaveForm(goBack);
  }

  const header = (
    <StepHeader
      steps={EDITOR_STEPS}
      step={editor.step}
      setStep={editor.setStep}
      onCancel={goBack}
    />
  );
  return (
    <>
      {editor.step === "game" && <GameStep editor={editor} header={header} />}
      {editor.step === "players" && <PlayersStep editor={editor} header={header} />}
      {editor.step === "result" && (
        <ResultStep editor={editor} header={header} onSaved={finishEditing} />
      )}
      {discardDialog}
    </>
  );
}
