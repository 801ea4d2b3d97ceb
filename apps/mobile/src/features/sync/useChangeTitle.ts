import type { Change } from "@palmares/api-schema";
import { useTranslation } from "react-i18next";

import { getChangeTarget, type LeagueView } from "@/sync";

import { useMatchName } from "./useMatchName";

/** Returns the function that says, in the user's words, what a change does. */
export function useChangeTitle(): (view: LeagueView, change: Change) => string {
  const { t } = useTranslation();
  const getMatchName = useMatchName();

  function getSubjectName(view: LeagueView, change: Change): string {
    if ("record" in change && "name" in change.record) return change.record.name;
    const { table, id } = getChangeTarget(change);
    const { championships, photos } = view.records;
    if (table === "players") return view.playersById.get(id)?.name ?? t("common.unknownPlayer");
    if (table === "championships") return championships.find((item) => item.id === id)?.name ?? "";
    const matchId = table === "photos" ? photos.find((photo) => photo.id === id)?.matchId : id;
    return getMatchName(view, view.matchesById.get(matchId ?? ""));
  }

  return (view, change) => {
    const name = getSubjectName(view, change);
    const isMatchEdit = change.type === "match.save" && change.baseChangeId !== null;
    return isMatchEdit ? t("sync.matchEdit", { name }) : t(`sync.change.${change.type}`, { name });
  };
}
