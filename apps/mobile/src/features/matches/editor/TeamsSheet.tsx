import { setTeam } from "@palmares/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { PlayerAvatar } from "@/features/members/PlayerAvatar";
import { usePlayerDirectory } from "@/features/members/playerDirectory";
import { Button } from "@/ui/Button";
import { ChipGroup } from "@/ui/Chip";
import { Row } from "@/ui/Layout";
import { Sheet } from "@/ui/Sheet";
import { Text } from "@/ui/Text";

import { getTeamLetter } from "../useMatchText";
import type { SheetProps } from "./DetailSheets";

export function TeamsSheet({ editor, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const getPlayer = usePlayerDirectory();
  const { participants } = editor.draft;
  const usedCount = Math.max(...participants.map(({ teamIndex }) => teamIndex)) + 1;
  // One more team than those in use is on offer, up to one for each player.
  const teamCount = Math.max(usedCount, Math.min(usedCount + 1, participants.length));
  const options = Array.from({ length: teamCount }, (_, value) => ({
    value,
    label: getTeamLetter(value),
  }));
  return (
    <Sheet
      isOpen
      title={t("matches.editor.chooseTeams")}
      onClose={onClose}
      footer={<Button label={t("common.done")} onPress={onClose} />}
    >
      {participants.map(({ playerId, teamIndex }) => (
        <Row key={playerId} gap={2} wrap>
          <Row gap={3} style={styles.player}>
            <PlayerAvatar playerId={playerId} />
            <Text variant="itemTitle">{getPlayer(playerId).name}</Text>
          </Row>
          <ChipGroup
            label={t("matches.editor.teamFor", { name: getPlayer(playerId).name })}
            options={options}
            value={teamIndex}
            onChange={(value) => editor.updateDraft((draft) => setTeam(draft, playerId, value))}
          />
        </Row>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ player: { flexGrow: 1, flexBasis: 120 } });
