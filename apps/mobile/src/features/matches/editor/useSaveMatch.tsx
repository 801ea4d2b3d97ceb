import type { Match, MatchFields } from "@palmares/api-schema";
import {
  buildMatchFromDraft,
  type DraftBuildResult,
  findDuplicateMatch,
  type MatchDraft,
} from "@palmares/core";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { useCurrentLeague } from "@/features/league-home/useCurrentLeague";
import { useSaveLeagueChanges } from "@/features/league-home/useSaveLeagueChanges";
import { useSubmitOnce } from "@/features/navigation/useSubmitOnce";
import { useFormatter } from "@/i18n/format";
import { useServices } from "@/services/context";
import { type ChangeInput, createPhotoChanges, getGameFields, type LeagueView } from "@/sync";
import { ConfirmDialog } from "@/ui/ConfirmDialog";

import { getUtcOffsetMin } from "./editorState";
import type { MatchEditor } from "./useMatchEditor";

interface MatchSaver {
  requestSave(): void;
  /** Why the last attempt failed. It clears when the draft changes. */
  error: string | null;
  duplicateDialog: ReactElement | null;
}

function getGameChanges({ game, isScoringChanged }: MatchDraft, league: LeagueView): ChangeInput[] {
  if (game === null) return [];
  const stored = league.gamesById.get(game.id);
  const { isLowestScoreBest } = game;
  if (stored && !(isScoringChanged && stored.isLowestScoreBest !== isLowestScoreBest)) return [];
  return [{ type: "game.save", record: getGameFields({ ...(stored ?? game), isLowestScoreBest }) }];
}

export function useSaveMatch(editor: MatchEditor, onSaved: () => void): MatchSaver {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { getTime, createId, haptics } = useServices();
  const league = useCurrentLeague();
  const saveChanges = useSaveLeagueChanges();
  const [failure, setFailure] = useState<{ draft: MatchDraft; message: string } | null>(null);
  const [warning, setWarning] = useState<{ match: MatchFields; duplicate: Match } | null>(null);
  const { draft, photos, original } = editor;

  const saveMatch = useSubmitOnce((record: MatchFields) => {
    setWarning(null);
    const isUnchanged =
      original !== null &&
      !editor.isDirty &&
      league.matchesById.get(record.id)?.syncState !== "rejected";
    const isSaved =
      isUnchanged ||
      saveChanges([
        ...getGameChanges(draft, league),
        { type: "match.save", record, baseChangeId: original?.baseChangeId },
        ...createPhotoChanges(record.id, photos),
      ]);
    if (!isSaved) return false;
    editor.clearStoredState();
    haptics.play("success");
    onSaved();
    return true;
  });

  function describeFailure(result: Exclude<DraftBuildResult, { status: "valid" }>): string {
    if (result.status === "invalid") return t(`errors.${result.code}`);
    const isOutcomeMissing = result.code === "missing_result" && draft.format === "cooperative";
    return t(`matches.editor.${isOutcomeMissing ? "missing_outcome" : result.code}`);
  }

  function requestSave(): void {
    Keyboard.dismiss();
    const { replay } = league;
    const nowMs = getTime();
    const result = buildMatchFromDraft(draft, {
      replay,
      original: original?.match ?? null,
      nowMs,
      utcOffsetMin: getUtcOffsetMin(new Date(nowMs)),
      createId,
    });
    if (result.status !== "valid") {
      setFailure({ draft, message: describeFailure(result) });
      return;
    }
    const duplicate = findDuplicateMatch(replay, result.match);
    const wasAccepted =
      original !== null && findDuplicateMatch(replay, original.match) !== undefined;
    if (duplicate && !wasAccepted) setWarning({ match: result.match, duplicate });
    else saveMatch(result.match);
  }

  const duplicateDialog = warning && (
    <ConfirmDialog
      isOpen
      title={t("matches.editor.duplicateTitle")}
      message={t("matches.editor.duplicateMessage", {
        game: draft.game?.name ?? "",
        time: formatTime(warning.duplicate.playedAt, warning.duplicate.utcOffsetMin),
      })}
      confirmLabel={t("matches.editor.duplicateConfirm")}
      onConfirm={() => saveMatch(warning.match)}
      onCancel={() => setWarning(null)}
    />
  );
  return { requestSave, error: failure?.draft === draft ? failure.message : null, duplicateDialog };
}
