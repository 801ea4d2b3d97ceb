import { useRouter } from "expo-router";
import Download from "lucide-react-native/icons/download";
import History from "lucide-react-native/icons/history";
import Pencil from "lucide-react-native/icons/pencil";
import Upload from "lucide-react-native/icons/upload";
import UserCheck from "lucide-react-native/icons/user-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Heading } from "@/ui/Heading";
import { MenuRow } from "@/ui/MenuRow";
import { Screen } from "@/ui/Screen";
import { Section } from "@/ui/Section";

import { ExitLeagueRow } from "./ExitLeagueRow";
import { useCanManage, useIsShared } from "../league-home/leagueAccess";
import { LeagueTopBar } from "../league-home/LeagueTopBar";
import { useCurrentLeague } from "../league-home/useCurrentLeague";

export function ManageLeagueScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { id, description } = useCurrentLeague().records.league;
  const canManage = useCanManage();
  const isShared = useIsShared();

  return (
    <Screen header={<LeagueTopBar />}>
      <Heading title={t("leagues.manage.title")} subtitle={description ?? undefined} />
      <Section title={t("leagues.manage.historySection")}>
        {isShared && (
          <MenuRow
            icon={History}
            label={t("leagues.manage.audit")}
            description={t("leagues.manage.auditDescription")}
            onPress={() => router.navigate(`/league/${id}/audit`)}
          />
        )}
        {canManage && (
          <MenuRow
            icon={Download}
            label={t("leagues.manage.import")}
            description={t("leagues.manage.importDescription")}
            onPress={() => router.navigate(`/league/${id}/import`)}
          />
        )}
        <MenuRow
          icon={Upload}
          label={t("leagues.manage.export")}
          description={t("leagues.manage.exportDescription")}
          onPress={() => router.navigate(`/league/${id}/export`)}
        />
      </Section>
      <Section title={t("leagues.manage.leagueSection")}>
        {canManage && (
          <MenuRow
            icon={Pencil}
            label={t("leagues.form.editTitle")}
            onPress={() => router.navigate(`/league/${id}/edit`)}
          />
        )}
        {isShared && (
          <MenuRow
            icon={UserCheck}
            label={t("members.claim.action")}
            onPress={() => router.navigate(`/league/${id}/claim`)}
          />
        )}
        <ExitLeagueRow />
      </Section>
    </Screen>
  );
}
