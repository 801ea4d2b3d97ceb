import Users from "lucide-react-native/icons/users";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useLeagues } from "@/sync";
import { Avatar } from "@/ui/Avatar";
import { Button } from "@/ui/Button";
import { IconButton } from "@/ui/IconButton";
import { Column } from "@/ui/Layout";
import { ListRow } from "@/ui/ListRow";
import { Section } from "@/ui/Section";

import { AddPlayerField } from "./AddPlayerField";
import { LeaguePlayerSheet } from "./LeaguePlayerSheet";
import { useTablePlayers } from "./useTablePlayers";

export function PlayerEditor(): ReactElement {
  const { t } = useTranslation();
  const hasLeagues = useLeagues().length > 0;
  const { players, setPlayers } = useTablePlayers();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <Column gap={5}>
      <Column gap={3}>
        <AddPlayerField />
        {hasLeagues && (
          <Button
            variant="secondary"
            icon={Users}
            label={t("tools.players.pickFromLeague")}
            onPress={() => setIsPicking(true)}
          />
        )}
      </Column>
      {players.length > 0 && (
        <Section title={t("common.playerCount", { count: players.length })}>
          {players.map(({ id, name, color }) => (
            <ListRow
              key={id}
              title={name}
              leading={<Avatar name={name} color={color} />}
              trailing={
                <IconButton
                  icon={X}
                  color="textMuted"
                  label={t("tools.players.remove", { name })}
                  onPress={() => setPlayers(players.filter((player) => player.id !== id))}
                />
              }
            />
          ))}
        </Section>
      )}
      {isPicking && <LeaguePlayerSheet onClose={() => setIsPicking(false)} />}
    </Column>
  );
}
