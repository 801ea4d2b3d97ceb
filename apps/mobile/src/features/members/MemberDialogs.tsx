import type { Player } from "@palmares/api-schema";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useApi } from "@/api";
import { regenerateJoinCode, removeMember, transferOwnership } from "@/api/leagues";
import { SwitchRow } from "@/ui/SwitchRow";

import { RequestDialog } from "../league-home/RequestDialog";

export interface PlayerDialogProps {
  player: Player;
  onClose(): void;
}

export function TransferOwnershipDialog({ player, onClose }: PlayerDialogProps): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  return (
    <RequestDialog
      title={t("members.transfer.title", { name: player.name })}
      message={t("members.transfer.message")}
      confirmLabel={t("members.transfer.action")}
      sendRequest={() => transferOwnership(api, { leagueId: player.leagueId, playerId: player.id })}
      onClose={onClose}
    />
  );
}

export function RemoveMemberDialog({ player, onClose }: PlayerDialogProps): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const [shouldRegenerateCode, setShouldRegenerateCode] = useState(true);

  async function sendRequests(): Promise<void> {
    // The member would pull a code that was regenerated before the removal.
    await removeMember(api, { leagueId: player.leagueId, playerId: player.id });
    if (shouldRegenerateCode) await regenerateJoinCode(api, player.leagueId);
  }

  return (
    <RequestDialog
      title={t("members.remove.title", { name: player.name })}
      message={t("members.remove.message")}
      confirmLabel={t("members.remove.action")}
      isDestructive
      sendRequest={sendRequests}
      onClose={onClose}
    >
      <SwitchRow
        label={t("members.remove.regenerate")}
        description={t("members.remove.regenerateDescription")}
        value={shouldRegenerateCode}
        onChange={setShouldRegenerateCode}
      />
    </RequestDialog>
  );
}
