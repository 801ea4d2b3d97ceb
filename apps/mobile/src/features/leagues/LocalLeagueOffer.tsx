import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAccountActions } from "@/sync";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Text } from "@/ui/Text";

import { useReportedWrite } from "../navigation/useReportedWrite";

/** Offers to move a league that was made without an account into the current one. */
export function LocalLeagueOffer({ name }: { name: string }): ReactElement {
  const { t } = useTranslation();
  const { moveLocalLeague } = useAccountActions();
  const tryWrite = useReportedWrite();
  return (
    <Card isFramed>
      <Text variant="sheetTitle" role="heading">
        {t("leagues.move.title", { name })}
      </Text>
      <Text variant="caption" color="textMuted">
        {t("leagues.move.message")}
      </Text>
      <Button label={t("leagues.move.confirm")} onPress={() => tryWrite(moveLocalLeague)} />
    </Card>
  );
}
