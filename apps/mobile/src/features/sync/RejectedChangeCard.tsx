import { type Href, useRouter } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { type LeagueView, type UnsyncedChange, useSyncActions } from "@/sync";
import { Button } from "@/ui/Button";
import { ButtonRow } from "@/ui/ButtonRow";
import { Card } from "@/ui/Card";
import { ConfirmDialog } from "@/ui/ConfirmDialog";
import { Column } from "@/ui/Layout";
import { Text } from "@/ui/Text";

import { useChangeTitle } from "./useChangeTitle";
import { useReportedWrite } from "../navigation/useReportedWrite";

/** The screen on which the user can correct what the server refused, if there is one. */
function getFixHref({ change, rejectionCode }: UnsyncedChange): Href | null {
  if (rejectionCode === "season_finished" || rejectionCode === "not_logger_or_owner") return null;
  if (change.type === "match.save") {
    return `/league/${change.leagueId}/log?matchId=${change.record.id}`;
  }
  if (change.type === "championship.finish") {
    return `/league/${change.leagueId}/championship/${change.championshipId}`;
  }
  return null;
}

export function RejectedChangeCard({
  view,
  item,
}: {
  view: LeagueView;
  item: UnsyncedChange;
}): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { discardChange } = useSyncActions();
  const tryWrite = useReportedWrite();
  const title = useChangeTitle()(view, item.change);
  const [isConfirming, setIsConfirming] = useState(false);
  const { leagueId, changeId } = item.change;
  const fixHref = getFixHref(item);
  const reason = item.rejectionCode
    ? t(`errors.${item.rejectionCode}`, { defaultValue: t("errors.invalid_record") })
    : t("sync.blocked");

  return (
    <Card>
      <Column gap={0.5}>
        <Text variant="itemTitle">{title}</Text>
        <Text variant="caption" color="textMuted">
          {view.records.league.name}
        </Text>
      </Column>
      <Text variant="caption" color="negative">
        {reason}
      </Text>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t("sync.discard")}
          onPress={() => setIsConfirming(true)}
        />
        {fixHref && (
          <Button
            variant="secondary"
            label={t("sync.fix")}
            onPress={() => router.navigate(fixHref)}
          />
        )}
      </ButtonRow>
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        title={t("sync.discardTitle")}
        message={t("sync.discardMessage", { change: title })}
        confirmLabel={t("sync.discard")}
        onConfirm={() => {
          setIsConfirming(false);
          tryWrite(() => discardChange(leagueId, changeId));
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}
