import { Redirect, useRouter } from "expo-router";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "@/services/context";
import { useAccount, useSaveChanges } from "@/sync";
import { Button } from "@/ui/Button";

import { LeagueForm, type LeagueFormValues } from "./LeagueForm";
import { useIsLocalLimitReached } from "./useIsLocalLimitReached";
import { useReportedWrite } from "../navigation/useReportedWrite";

export function CreateLeagueScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const services = useServices();
  const { user } = useAccount();
  const saveChanges = useSaveChanges();
  const tryWrite = useReportedWrite();
  const [leagueId] = useState(() => services.createId());
  // Read once, since the league that this form saves reaches the limit too.
  const [wasLocalLimitReached] = useState(useIsLocalLimitReached());
  if (wasLocalLimitReached) return <Redirect href="/leagues" />;

  function createLeague({ name, description, ownerName }: LeagueFormValues): boolean {
    const createdAt = new Date(services.getTime()).toISOString();
    const record = { id: leagueId, name, description: description || null, createdAt };
    const ownerPlayer = { id: services.createId(), name: ownerName, createdAt };
    return tryWrite(() => saveChanges(leagueId, [{ type: "league.create", record, ownerPlayer }]));
  }

  return (
    <LeagueForm
      title={t("leagues.form.createTitle")}
      submitLabel={t("leagues.form.submit")}
      initialValues={{ name: "", description: "", ownerName: user?.displayName ?? "" }}
      hasOwnerNameField={!user?.displayName}
      onSave={createLeague}
      onSaved={() =>
        router.replace(user ? `/league/${leagueId}/invite` : `/league/${leagueId}/standings`)
      }
    >
      <Button
        variant="link"
        icon={ArchiveRestore}
        label={t("leagues.form.restore")}
        onPress={() => router.replace("/restore")}
      />
    </LeagueForm>
  );
}
