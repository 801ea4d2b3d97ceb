import { hasUnreadableScore, type Side } from "@palmares/core";
import type { ReactElement, Ref } from "react";
import { useTranslation } from "react-i18next";
import { TextInput } from "react-native";

import { useFormatter } from "@/i18n/format";
import {
  createThemedStyles,
  fonts,
  getSpace,
  MIN_TOUCH_SIZE,
  RADIUS,
  textStyles,
  useColors,
  useThemeName,
} from "@/theme";

const MAX_TEXT_LENGTH = 120;
const MAX_LARGE_TEXT_LENGTH = 4;

interface ScoreInputProps {
  side: Side;
  name: string;
  /** An active field shows what was typed; the others show the total. */
  isActive: boolean;
  onFocus(): void;
  onChangeText(text: string): void;
  ref: Ref<TextInput>;
}

export function ScoreInput({ side, name, isActive, ...props }: ScoreInputProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const styles = useStyles();
  const colors = useColors();
  const text = isActive || side.score === null ? side.scoreText : formatNumber(side.score);
  return (
    <TextInput
      aria-label={t("matches.editor.scoreFor", { name })}
      value={text}
      placeholder={isActive ? undefined : t("matches.editor.score")}
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.accent}
      keyboardAppearance={useThemeName()}
      inputMode="decimal"
      maxLength={MAX_TEXT_LENGTH}
      maxFontSizeMultiplier={1.3}
      style={[
        styles.input,
        text === "" && styles.placeholder,
        text.length > MAX_LARGE_TEXT_LENGTH && styles.longText,
        isActive && styles.active,
        !isActive && hasUnreadableScore(side) && styles.invalid,
      ]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    width: 76,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: getSpace(1),
    paddingVertical: 0,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.background,
    backgroundColor: colors.background,
    color: colors.text,
    fontFamily: fonts.display,
    fontSize: textStyles.statValue.fontSize,
    textAlign: "center",
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  placeholder: { fontFamily: fonts.mono, fontSize: textStyles.caption.fontSize },
  longText: { fontSize: textStyles.smallValue.fontSize },
  active: { borderColor: colors.accent },
  invalid: { borderColor: colors.negative, color: colors.negative },
}));
