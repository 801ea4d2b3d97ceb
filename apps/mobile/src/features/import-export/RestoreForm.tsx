import { compareStrings, normalizeName } from "@palmares/core";
import {
  type Backup,
  canRestoreAsNewPlayer,
  type RestoreOptions,
} from "@palmares/core/import-export";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { getLocalDay, useFormatter } from "@/i18n/format";
import { useServices } from "@/services/context";
import { useAccount } from "@/sync";
import { Card } from "@/ui/Card";
import { Section } from "@/ui/Section";
import { Select } from "@/ui/Select";
import { StatRow } from "@/ui/StatRow";
import { Text } from "@/ui/Text";

import { LeagueForm, type LeagueFormValues } from "../leagues/LeagueForm";

const NEW_PLAYER = "new-player";

interface RestoreFormProps {
  backup: Backup;
  onRestore(options: RestoreOptions): void;
}

/** The player with the user's name, else the one who exported the file. */
function suggestOwnerId({ players, exporterPlayerId }: Backup, displayName: string): string | null {
  const namesakes = players.filter(
    ({ name }) => normalizeName(name) === normalizeName(displayName),
  );
  return (namesakes.length === 1 ? namesakes[0]?.id : null) ?? exporterPlayerId;
}

export function RestoreForm({ backup, onRestore }: RestoreFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatNumber } = useFormatter();
  const { createId } = useServices();
  const displayName = useAccount().user?.displayName ?? "";
  const { league, players, matches, championships, exportedAt } = backup;
  const options = [
    ...(canRestoreAsNewPlayer(backup)
      ? [{ value: NEW_PLAYER, label: t("importExport.restore.newPlayer") }]
      : []),
    ...players
      .map(({ id, name }) => ({ value: id, label: name }))
      .sort((first, second) =>
        compareStrings(normalizeName(first.label), normalizeName(second.label)),
      ),
  ];
  const [ownerId, setOwnerId] = useState(
    suggestOwnerId(backup, displayName) ?? options[0]?.value ?? NEW_PLAYER,
  );
  const owner = players.find(({ id }) => id === ownerId);

  function restoreLeague({ name, description, ownerName }: LeagueFormValues): boolean {
    onRestore({
      league: { id: createId(), name, description: description || null },
      ownerName: displayName || owner?.name || ownerName,
      ownerSourceId: owner?.id ?? null,
    });
    return true;
  }

  const stats = [
    { label: t("importExport.restore.matches"), value: formatNumber(matches.length) },
    { label: t("importExport.preview.players"), value: formatNumber(players.length) },
    { label: t("importExport.restore.championships"), value: formatNumber(championships.length) },
  ];
  const day = formatDay(getLocalDay(new Date(exportedAt)), "long");
  const summary = (
    <>
      <Section title={t("importExport.restore.exportedAt", { day })} gap={2}>
        <Card isFramed>
          <StatRow stats={stats} />
        </Card>
      </Section>
      <Section title={t("importExport.restore.owner")} gap={2}>
        <Select
          label={t("importExport.restore.owner")}
          options={options}
          value={ownerId}
          onChange={setOwnerId}
        />
        <Text variant="caption" color="textMuted">
          {t("importExport.restore.ownerHelp")}
        </Text>
      </Section>
    </>
  );
  return (
    <LeagueForm
      title={t("importExport.restore.title")}
      submitLabel={t("importExport.restore.action")}
      introduction={summary}
      initialValues={{ name: league.name, description: league.description ?? "", ownerName: "" }}
      hasOwnerNameField={!displayName && !owner}
      onSave={restoreLeague}
    />
  );
}
