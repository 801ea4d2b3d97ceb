import { useMutation } from "@tanstack/react-query";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useLeagues, useSyncActions, useSyncStatus } from "@/sync";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { EmptyState } from "@/ui/EmptyState";
import { Heading } from "@/ui/Heading";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Layout";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { TopBar } from "@/ui/TopBar";

import { CappedSection } from "./CappedSection";
import { ReadOnlyLeagueCard } from "./ReadOnlyLeagueCard";
import { RejectedChangeCard } from "./RejectedChangeCard";
import { CONDITION_ICONS, useSyncCondition } from "./useSyncCondition";
import { WaitingChanges } from "./WaitingChanges";
import { useGoBack } from "../navigation/useGoBack";

export function SyncScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack("/");
  const views = useLeagues();
  const condition = useSyncCondition();
  const { isLive, pendingCount } = useSyncStatus();
  const retry = useMutation({ mutationFn: useSyncActions().retry });

  const activeViews = views.filter((view) => view.readOnlyReason === null);
  const readOnlyLeagues = views.flatMap(({ records, readOnlyReason }) =>
    readOnlyReason ? { league: records.league, reason: readOnlyReason } : [],
  );
  const rejections = activeViews.flatMap((view) =>
    view.unsyncedChanges.filter(({ state }) => state !== "pending").map((item) => ({ view, item })),
  );
  const icon = CONDITION_ICONS[condition];
  const status = t(`sync.status.${condition}`);
  const summary = t(`sync.summary.${condition === "synced" && isLive ? "live" : condition}`);

  const footer =
    condition === "local" || condition === "expired" ? (
      <Button label={t("sync.signIn")} onPress={() => router.navigate("/sign-in")} />
    ) : (
      <Button
        label={t(
          rejections.length > 0 || condition === "uploadFailed" ? "common.retry" : "sync.syncNow",
        )}
        isLoading={retry.isPending}
        onPress={() => retry.mutate()}
      />
    );

  return (
    <Screen header={<TopBar backLabel={t("common.back")} onBack={goBack} />} footer={footer}>
      <Heading title={t("sync.title")} />
      {pendingCount + rejections.length + readOnlyLeagues.length === 0 ? (
        <EmptyState icon={icon} title={status} message={summary} />
      ) : (
        <Card isFramed>
          <Row gap={2}>
            <Icon icon={icon} />
            <Text variant="itemTitle" aria-live="polite">
              {status}
            </Text>
          </Row>
          <Text variant="caption" color="textMuted">
            {summary}
          </Text>
        </Card>
      )}
      <CappedSection
        title={t("sync.rejectedTitle")}
        gap={3}
        items={rejections}
        renderItem={(props) => <RejectedChangeCard key={props.item.change.changeId} {...props} />}
      />
      <CappedSection
        title={t("sync.readOnly.title")}
        gap={3}
        items={readOnlyLeagues}
        renderItem={(props) => <ReadOnlyLeagueCard key={props.league.id} {...props} />}
      />
      <WaitingChanges views={activeViews} />
    </Screen>
  );
}
