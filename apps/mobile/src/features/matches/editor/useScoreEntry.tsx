import { setScoreText, type Side } from "@palmares/core";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, type TextInput } from "react-native";

import { useFormatter } from "@/i18n/format";
import { createThemedStyles, getSpace, RADIUS } from "@/theme";
import { Button } from "@/ui/Button";
import { IconButton } from "@/ui/IconButton";
import { Column, Row } from "@/ui/Layout";
import { Text } from "@/ui/Text";

import { ScoreInput } from "./ScoreInput";
import type { MatchEditor } from "./useMatchEditor";

interface ScoreEntry {
  renderScoreInput(side: Side, name: string): ReactElement;
  /** Belongs above the keyboard, because the iOS number pad has no plus, minus or return key. */
  scoreToolbar: ReactElement | null;
  closeScoreEntry(): void;
}

export function useScoreEntry(editor: MatchEditor, sides: readonly Side[]): ScoreEntry {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const styles = useStyles();
  const [inputsBySideId] = useState(() => new Map<string, TextInput | null>());
  const [activeSideId, setActiveSideId] = useState<string | null>(null);
  const activeIndex = sides.findIndex((side) => side.id === activeSideId);
  const activeSide = sides[activeIndex];
  const nextSide = sides[activeIndex + 1];

  function closeScoreEntry(): void {
    Keyboard.dismiss();
    setActiveSideId(null);
  }

  // Android hides the keyboard on Back without blurring the field.
  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidHide", () => {
      for (const input of inputsBySideId.values()) input?.blur();
      setActiveSideId(null);
    });
    return () => subscription.remove();
  }, [inputsBySideId]);

  function changeScore(side: Side, text: string): void {
    editor.updateDraft((draft) => setScoreText(draft, side.id, text));
  }

  function focusScore(side: Side): void {
    setActiveSideId(side.id);
    inputsBySideId.get(side.id)?.focus();
  }

  function appendOperator(side: Side, operator: "+" | "-"): void {
    changeScore(side, side.scoreText.replace(/[+-]$/, "") + operator);
    focusScore(side);
  }

  const scoreToolbar = activeSide ? (
    <Row gap={1} style={styles.toolbar}>
      <IconButton
        icon={Minus}
        label={t("matches.editor.minus")}
        onPress={() => appendOperator(activeSide, "-")}
      />
      <IconButton
        icon={Plus}
        label={t("matches.editor.plus")}
        onPress={() => appendOperator(activeSide, "+")}
      />
      <Column fill>
        {activeSide.score !== null && /\d[+-]/.test(activeSide.scoreText) && (
          <Text
            variant="caption"
            align="center"
            numberOfLines={1}
            ellipsizeMode="head"
            maxFontSizeMultiplier={1.3}
          >
            {activeSide.scoreText} = {formatNumber(activeSide.score)}
          </Text>
        )}
      </Column>
      <Button
        variant="link"
        label={nextSide ? t("matches.editor.nextScore") : t("common.done")}
        onPress={() => (nextSide ? focusScore(nextSide) : closeScoreEntry())}
        style={styles.next}
      />
    </Row>
  ) : null;

  return {
    scoreToolbar,
    closeScoreEntry,
    renderScoreInput: (side, name) => (
      <ScoreInput
        ref={(input) => void inputsBySideId.set(side.id, input)}
        side={side}
        name={name}
        isActive={side.id === activeSideId}
        onFocus={() => setActiveSideId(side.id)}
        onChangeText={(text) => changeScore(side, text)}
      />
    ),
  };
}

const useStyles = createThemedStyles((colors) => ({
  toolbar: { borderRadius: RADIUS, backgroundColor: colors.accentBackground },
  next: { flexShrink: 1, paddingHorizontal: getSpace(4) },
}));
