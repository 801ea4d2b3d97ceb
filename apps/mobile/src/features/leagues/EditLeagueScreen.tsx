import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { LeagueForm, type LeagueFormValues } from "./LeagueForm";
import { useCanManage } from "../league-home/leagueAccess";
import { useCurrentLeague } from "../league-home/useCurrentLeague";
import { useSaveLeagueChanges } from "../league-home/useSaveLeagueChanges";
import { NotFoundScreen } from "../navigation/NotFoundScreen";
import { useGoBack } from "../navigation/useGoBack";

export function EditLeagueScreen(): ReactElement {
  const { t } = useTranslation();
  const { league } = useCurrentLeague().records;
  const canManage = useCanManage();
  const saveChanges = useSaveLeagueChanges();
  const goBack = useGoBack(`/league/${league.id}/manage`);

  function saveLeague({ name, description }: LeagueFormValues): boolean {
    const { id, createdAt } = league;
    const record = { id, name, description: description || null, createdAt };
    return saveChanges([{ type: "league.save", record }]);
  }

  if (!canManage) return <NotFoundScreen />;
  return (
    <LeagueForm
      title={t("leagues.form.editTitle")}
      submitLabel={t("common.save")}
      initialValues={{ name: league.name, description: league.description ?? "", ownerName: "" }}
      onSave={saveLeague}
      onSaved={goBack}
    />
  );
}
