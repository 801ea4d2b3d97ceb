import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAccountActions, useLocalLeagueName } from "@/sync";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Text } from "@/ui/Text";

import { useReportedWrite } from "../navigation/useReportedWrite";

/** Offers to move a league that was made without an account into the current one. */
export function LocalLeagueOffer(): ReactElement | null {
  const { t } = useTranslation();
  const name = useLocalLeagueName();
  const { moveLocalLeague } = useAccountActions();
  const tryWrite = useReportedWrite();
  if (name === null) return null;
  return (
    <Card>
      <Text variant="sheetTitle" role="heading">
        {t("leagues.move.title", { name })}
      </Text>
      <Text variant="caption" color="textMuted">
        {t("leagues.move.message")}
      </Text>
      <Button
        variant="secondary"
        label={t("leagues.move.confirm")}
        onPress={() => tryWrite(moveLocalLeague)}
      />
    </Card>
  );
}
