import { useMutation } from "@tanstack/react-query";
import { useRouter } from "expo-router";
import LogOut from "lucide-react-native/icons/log-out";
import Shield from "lucide-react-native/icons/shield";
import Trash from "lucide-react-native/icons/trash";
import UserCheck from "lucide-react-native/icons/user-check";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAccountActions, useLeagues, useSyncStatus } from "@/sync";
import { ConfirmDialog } from "@/ui/ConfirmDialog";
import { MenuRow } from "@/ui/MenuRow";
import { MenuSheet } from "@/ui/MenuSheet";
import { Section } from "@/ui/Section";

import { useErrorMessage } from "../navigation/useErrorMessage";

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { signOut, deleteAccount } = useAccountActions();
  const { pendingCount, rejectedCount } = useSyncStatus();
  const getErrorMessage = useErrorMessage();
  const leagues = useLeagues().filter((league) => !league.readOnlyReason);
  const [openSheet, setOpenSheet] = useState<"claim" | "signOut" | "delete" | null>(null);
  const unsyncedCount = pendingCount + rejectedCount;

  const deletion = useMutation({ mutationFn: deleteAccount });

  function closeSheet(): void {
    setOpenSheet(null);
    deletion.reset();
  }

  return (
    <Section title={t("settings.account")}>
      {leagues.length > 0 && (
        <MenuRow
          icon={UserCheck}
          label={t("members.claim.action")}
          description={t("members.claim.description")}
          onPress={() => setOpenSheet("claim")}
        />
      )}
      <MenuRow
        icon={LogOut}
        label={t("settings.signOut.action")}
        onPress={() => setOpenSheet("signOut")}
      />
      <MenuRow
        isDestructive
        icon={Trash}
        label={t("settings.deleteAccount.action")}
        onPress={() => setOpenSheet("delete")}
      />
      <MenuSheet
        title={t("members.claim.pickLeague")}
        isOpen={openSheet === "claim"}
        onClose={closeSheet}
        items={leagues.map(({ records: { league } }) => ({
          icon: Shield,
          label: league.name,
          onPress: () => router.navigate(`/league/${league.id}/claim`),
        }))}
      />
      <ConfirmDialog
        isOpen={openSheet === "signOut"}
        title={t("settings.signOut.title")}
        message={
          unsyncedCount > 0
            ? t("settings.signOut.pending", { count: unsyncedCount })
            : t("settings.signOut.message")
        }
        confirmLabel={t("settings.signOut.action")}
        onConfirm={signOut}
        onCancel={closeSheet}
      />
      <ConfirmDialog
        isOpen={openSheet === "delete"}
        title={t("settings.deleteAccount.title")}
        message={t("settings.deleteAccount.message")}
        confirmLabel={t("settings.deleteAccount.confirm")}
        isDestructive
        isLoading={deletion.isPending}
        error={getErrorMessage(deletion.error)}
        onConfirm={() => deletion.mutate()}
        onCancel={closeSheet}
      />
    </Section>
  );
}
