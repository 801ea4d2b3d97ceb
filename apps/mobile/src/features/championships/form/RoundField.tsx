import { MAX_TITLE_LENGTH } from "@palmares/core";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import Dices from "lucide-react-native/icons/dices";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { type Control, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { getSpace, MIN_TOUCH_SIZE } from "@/theme";
import { FormTextField } from "@/ui/FormTextField";
import { GameTile } from "@/ui/GameTile";
import { Icon } from "@/ui/Icon";
import { IconButton } from "@/ui/IconButton";
import { Column, Row } from "@/ui/Layout";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

import { RoundNumeral } from "../RoundNumeral";
import { type ChampionshipFormValues, getDefaultRoundName } from "./championshipForm";

interface RoundFieldProps {
  control: Control<ChampionshipFormValues>;
  index: number;
  canRemove: boolean;
  onChooseGame(): void;
  onRemove(): void;
}

export function RoundField({
  control,
  index,
  canRemove,
  onChooseGame,
  onRemove,
}: RoundFieldProps): ReactElement {
  const { t } = useTranslation();
  const game = useWatch({ control, name: `rounds.${index}.game` });
  const gameName = game?.name ?? t("championships.round.anyGame");
  const number = index + 1;
  return (
    <Row gap={2} align="flex-start" style={styles.round}>
      <Row style={styles.besideInput}>
        <RoundNumeral index={index} />
      </Row>
      <Column fill>
        <FormTextField
          control={control}
          name={`rounds.${index}.name`}
          label={t("championships.form.roundName", { number })}
          isLabelHidden
          placeholder={getDefaultRoundName(t, index)}
          maxLength={MAX_TITLE_LENGTH}
        />
        <Touchable
          aria-label={t("championships.form.roundGame", { number, game: gameName })}
          onPress={() => onChooseGame()}
          style={styles.game}
        >
          {game ? <GameTile game={game} size={24} /> : <Icon icon={Dices} size={18} />}
          <Text variant="caption" color="accentText" numberOfLines={2}>
            {gameName}
          </Text>
          <Icon icon={ChevronDown} size={14} />
        </Touchable>
      </Column>
      <Row style={styles.besideInput}>
        <IconButton
          icon={X}
          color="textMuted"
          label={t("championships.form.removeRound", { number })}
          isDisabled={!canRemove}
          onPress={onRemove}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  round: { marginRight: -getSpace(2.5) },
  besideInput: { height: 52 },
  game: { minHeight: MIN_TOUCH_SIZE, flexDirection: "row", alignItems: "center", gap: getSpace(2) },
});
