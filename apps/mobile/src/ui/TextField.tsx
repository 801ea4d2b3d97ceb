import { type ReactElement, type ReactNode, type Ref, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";

import { createThemedStyles, fonts, getSpace, RADIUS, useColors, useThemeName } from "@/theme";

import { Column } from "./Layout";
import { Text } from "./Text";
import { useVoiceOverAnnouncement } from "./voiceOver";

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** For a field whose row or column already names it. Screen readers still get `label`. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  /** Large, spaced characters, for a sign-in or join code. */
  isCode?: boolean;
  /** An `IconButton` inside the trailing edge. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  isCode = false,
  accessory,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const themeName = useThemeName();
  const [isFocused, setIsFocused] = useState(false);
  useVoiceOverAnnouncement(error);
  return (
    <Column gap={2}>
      {!isLabelHidden && (
        <Text variant="label" color="textMuted" aria-hidden>
          {label}
        </Text>
      )}
      <View>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accent}
          keyboardAppearance={themeName}
          maxFontSizeMultiplier={isCode ? 1.3 : undefined}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            props.multiline && styles.multiline,
            isCode && styles.code,
            accessory !== undefined && styles.withAccessory,
            isFocused && styles.focused,
            error !== undefined && styles.invalid,
            style,
          ]}
          {...props}
        />
        {accessory && <View style={styles.accessory}>{accessory}</View>}
      </View>
      {error !== undefined && (
        <Text variant="caption" color="negative" role="alert" aria-live="polite">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    minHeight: 52,
    paddingHorizontal: getSpace(4),
    paddingVertical: getSpace(3),
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: fonts.mono,
    fontSize: 16,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, textAlignVertical: "top" },
  code: { fontFamily: fonts.monoMedium, fontSize: 28, letterSpacing: 8, textAlign: "center" },
  withAccessory: { paddingRight: getSpace(13) },
  accessory: {
    position: "absolute",
    top: 0,
    bottom: 0,
    right: getSpace(1),
    justifyContent: "center",
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.negative },
}));
