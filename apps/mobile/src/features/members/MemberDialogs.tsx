import type { Player } from "@palmares/api-schema";
import { isActiveMember } from "@palmares/core";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useApi } from "@/api";
import { regenerateJoinCode, removeMember, transferOwnership } from "@/api/leagues";
import { useGetLeagueView } from "@/sync";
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
  const getLeagueView = useGetLeagueView();
  const [shouldRegenerateCode, setShouldRegenerateCode] = useState(true);
  const [isRemoved, setIsRemoved] = useState(false);
  const { leagueId, id: playerId, name } = player;

  async function sendRequests(): Promise<void> {
    // An earlier attempt may have removed the member before it failed.
    const pulledPlayer = getLeagueView(leagueId)?.playersById.get(playerId) ?? player;
    if (isActiveMember(pulledPlayer)) await removeMember(api, { leagueId, playerId });
    setIsRemoved(true);
    // The member would pull a code that was regenerated before the removal.
    if (shouldRegenerateCode) await regenerateJoinCode(api, leagueId);
  }

  return (
    <RequestDialog
      title={t("members.remove.title", { name })}
      message={t("members.remove.message")}
      confirmLabel={t("members.remove.action")}
      isDestructive
      sendRequest={sendRequests}
      describeError={() => (isRemoved ? t("members.remove.codeUnchanged", { name }) : undefined)}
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
