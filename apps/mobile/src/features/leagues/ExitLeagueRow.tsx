import { useMutation } from "@tanstack/react-query";
import { useRouter } from "expo-router";
import LogOut from "lucide-react-native/icons/log-out";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useApi } from "@/api";
import { deleteLeague, leaveLeague } from "@/api/leagues";
import { type LeagueView, useAccountActions, useSyncActions } from "@/sync";
import { ConfirmDialog } from "@/ui/ConfirmDialog";
import { MenuRow } from "@/ui/MenuRow";

import { useCurrentLeague } from "../league-home/useCurrentLeague";
import { useErrorMessage } from "../navigation/useErrorMessage";

function getExitKind({
  isLocal,
  isOwner,
  readOnlyReason,
}: LeagueView): "discard" | "delete" | "leave" {
  if (isLocal || readOnlyReason) return "discard";
  return isOwner ? "delete" : "leave";
}

/** The one way out that this user has: leaving, deleting, or discarding the device's copy. */
export function ExitLeagueRow(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const api = useApi();
  const league = useCurrentLeague();
  const { syncNow } = useSyncActions();
  const { discardLeague } = useAccountActions();
  const getErrorMessage = useErrorMessage();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, name } = league.records.league;
  const kind = getExitKind(league);

  const exit = useMutation({
    async mutationFn() {
      if (kind === "discard") return;
      await syncNow();
      await (kind === "delete" ? deleteLeague(api, id) : leaveLeague(api, id));
    },
    onSuccess() {
      setIsConfirming(false);
      router.dismissTo("/leagues");
      // After leaving, the pull decides: a league with unsynced changes stays, read-only.
      if (kind === "leave") void syncNow();
      else discardLeague(id);
    },
  });

  return (
    <>
      <MenuRow
        isDestructive
        icon={kind === "leave" ? LogOut : Trash}
        label={t(`leagues.${kind}.action`)}
        onPress={() => {
          exit.reset();
          setIsConfirming(true);
        }}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t(`leagues.${kind}.title`, { name })}
        message={t(`leagues.${kind}.message`)}
        confirmLabel={t(`leagues.${kind}.action`)}
        isDestructive
        isLoading={exit.isPending}
        error={getErrorMessage(exit.error)}
        onConfirm={() => exit.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
