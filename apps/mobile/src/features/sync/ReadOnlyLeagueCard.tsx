import { useRouter } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { type ReadOnlyReason, useAccountActions } from "@/sync";
import { Button } from "@/ui/Button";
import { ButtonRow } from "@/ui/ButtonRow";
import { Card } from "@/ui/Card";
import { ConfirmDialog } from "@/ui/ConfirmDialog";
import { Text } from "@/ui/Text";

import { useReportedWrite } from "../navigation/useReportedWrite";

interface ReadOnlyLeagueCardProps {
  league: { id: string; name: string };
  reason: ReadOnlyReason;
}

export function ReadOnlyLeagueCard({ league, reason }: ReadOnlyLeagueCardProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { discardLeague } = useAccountActions();
  const tryWrite = useReportedWrite();
  const [isConfirming, setIsConfirming] = useState(false);

  function removeLeague(): void {
    setIsConfirming(false);
    // The screens under this one may belong to the league.
    if (tryWrite(() => discardLeague(league.id))) router.dismissTo("/leagues");
  }

  return (
    <Card>
      <Text variant="itemTitle">{league.name}</Text>
      <Text variant="caption" color="textMuted">
        {`${t(`sync.readOnly.${reason}`)} ${t("sync.readOnly.explanation")}`}
      </Text>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t("sync.readOnly.remove")}
          onPress={() => setIsConfirming(true)}
        />
        <Button
          variant="secondary"
          label={t("sync.readOnly.export")}
          onPress={() => router.navigate(`/league/${league.id}/export`)}
        />
      </ButtonRow>
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        title={t("sync.readOnly.removeTitle", { name: league.name })}
        message={t("sync.readOnly.removeMessage")}
        confirmLabel={t("sync.readOnly.remove")}
        onConfirm={removeLeague}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}
