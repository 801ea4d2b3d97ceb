import { useRouter } from "expo-router";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getPendingUploads, type LeagueView } from "@/sync";
import { Icon } from "@/ui/Icon";
import { ListRow } from "@/ui/ListRow";

import { CappedSection } from "./CappedSection";
import { useChangeTitle } from "./useChangeTitle";
import { useMatchName } from "./useMatchName";

/** The changes and photo uploads that will be sent without the user's help. */
export function WaitingChanges({ views }: { views: readonly LeagueView[] }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const getChangeTitle = useChangeTitle();
  const getMatchName = useMatchName();
  const items = views.flatMap((view) => [
    ...view.unsyncedChanges
      .filter(({ state }) => state === "pending")
      .map(({ change }) => ({ view, change })),
    ...getPendingUploads(view).map((photo) => ({ view, photo })),
  ]);

  function renderItem(item: (typeof items)[number]): ReactElement {
    const { view } = item;
    const leagueName = view.records.league.name;
    if ("change" in item) {
      return (
        <ListRow
          key={item.change.changeId}
          title={getChangeTitle(view, item.change)}
          subtitle={leagueName}
          trailing={<Icon icon={Clock} size={18} color="textMuted" />}
        />
      );
    }
    const { id, leagueId, matchId, uploadState } = item.photo;
    const isFailed = uploadState === "failed";
    const stateKey = uploadState === "done" ? "uploading" : uploadState;
    return (
      <ListRow
        key={id}
        onPress={() => router.navigate(`/league/${leagueId}/match/${matchId}`)}
        title={t("sync.change.photo.add", {
          name: getMatchName(view, view.matchesById.get(matchId)),
        })}
        subtitle={`${leagueName} · ${t(`sync.upload.${stateKey}`)}`}
        trailing={
          <Icon
            icon={isFailed ? CircleAlert : Clock}
            size={18}
            color={isFailed ? "negative" : "textMuted"}
          />
        }
      />
    );
  }

  return <CappedSection title={t("sync.waitingTitle")} items={items} renderItem={renderItem} />;
}
