import { useRouter } from "expo-router";
import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useLeagueView, useSyncActions } from "@/sync";
import { Notice } from "@/ui/Notice";

import { CONDITION_ICONS, useSyncCondition } from "./useSyncCondition";

/** Shows at most one notice about the league: the one that most needs the user. */
export function SyncNotice({ leagueId }: { leagueId: string }): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const view = useLeagueView(leagueId);
  const condition = useSyncCondition();
  const { dismissWarning } = useSyncActions();
  if (!view || view.isLocal) return null;
  const openSyncScreen = (): void => router.navigate("/sync");
  const icon = CONDITION_ICONS[condition];

  if (view.readOnlyReason) {
    const action = { label: t("sync.readOnly.options"), onPress: openSyncScreen };
    return (
      <Notice icon={Lock} message={t(`sync.readOnly.${view.readOnlyReason}`)} action={action} />
    );
  }
  if (condition === "expired") {
    const action = { label: t("sync.signIn"), onPress: () => router.navigate("/sign-in") };
    return <Notice icon={icon} message={t("sync.summary.expired")} action={action} />;
  }
  if (view.rejectedCount > 0) {
    const message = t("sync.notice.rejected", { count: view.rejectedCount });
    const action = { label: t("sync.notice.review"), onPress: openSyncScreen };
    return <Notice tone="error" message={message} action={action} />;
  }
  const [warning] = view.warnings;
  if (warning) {
    const gameId = view.matchesById.get(warning.matchId)?.gameId ?? "";
    const message = t("sync.notice.withoutRound", {
      game: view.gamesById.get(gameId)?.name ?? t("sync.unknownGame"),
      reason: t(`errors.${warning.code}`),
    });
    const onPress = (): void => dismissWarning(leagueId, warning.matchId);
    return <Notice message={message} action={{ label: t("sync.notice.dismiss"), onPress }} />;
  }
  if (condition === "updateRequired") {
    return <Notice icon={icon} message={t("sync.summary.updateRequired")} />;
  }
  if (condition !== "offline" && view.pendingCount === 0) return null;

  const matchCount = view.records.matches.filter(
    (match) => match.syncState === "pending" && match.deletedAt === null,
  ).length;
  const sentences = [
    (condition === "offline" || condition === "error") && t(`sync.notice.${condition}`),
    matchCount > 0 && t("sync.notice.matches", { count: matchCount }),
    matchCount === 0 && view.pendingCount > 0 && t("sync.notice.changes"),
    t("sync.notice.provisional"),
  ];
  return <Notice icon={icon} message={sentences.filter(Boolean).join(" ")} />;
}
