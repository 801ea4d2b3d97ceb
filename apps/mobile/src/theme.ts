import { createContext, use } from "react";
import { StyleSheet, type TextStyle, useColorScheme } from "react-native";

// Every text colour reaches a contrast of 5.4:1 on `background` and `surface`.
// `accent` does not: it is for frames and ornament, never for small text.
const lightColors = {
  background: "#F8F6F1",
  surface: "#FFFFFF",
  text: "#1A1B20",
  textMuted: "#62656E",
  border: "rgba(26, 27, 32, 0.13)",
  accent: "#B08D4F",
  accentText: "#7A5F2C",
  accentBackground: "#EFE9DC",
  primary: "#111A2C",
  primaryText: "#EBD5A4",
  positive: "#2C6A4F",
  negative: "#A6452F",
  chart: "#23407C",
  backdrop: "rgba(17, 26, 44, 0.5)",
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;
type ThemeName = "light" | "dark";

const darkColors: Colors = {
  background: "#111A2C",
  surface: "#1A2540",
  text: "#F1EDE3",
  textMuted: "#A3AAB9",
  border: "rgba(241, 237, 227, 0.16)",
  accent: "#C9A665",
  accentText: "#D9B878",
  accentBackground: "#292D34",
  primary: "#D9B878",
  primaryText: "#111A2C",
  positive: "#8FD0AE",
  negative: "#F0A08C",
  chart: "#9CB8F0",
  backdrop: "rgba(3, 6, 13, 0.7)",
};

export const themeColors: Record<ThemeName, Colors> = { light: lightColors, dark: darkColors };

/** Gold, silver and bronze. */
export const medalColors = ["#C39B45", "#9BA1AB", "#B0744A"] as const;

/** Backgrounds of avatars and game tiles, the same in both themes. */
export const identityColors = [
  "#23407C",
  "#A6452F",
  "#2C6A4F",
  "#6A3F7A",
  "#1F6A78",
  "#8A5A14",
  "#9A3560",
  "#55611F",
  "#4A5568",
] as const;
export const identityTextColor = "#FBF3DF";

export function getIdentityColor(index: number): string {
  return identityColors[index % identityColors.length] ?? identityColors[0];
}

export const fonts = {
  serif: "Marcellus_400Regular",
  display: "Cinzel_600SemiBold",
  mono: "IBMPlexMono_400Regular",
  monoMedium: "IBMPlexMono_500Medium",
} as const;

export const textStyles = {
  screenTitle: { fontFamily: fonts.serif, fontSize: 30, lineHeight: 36 },
  sheetTitle: { fontFamily: fonts.serif, fontSize: 23, lineHeight: 30 },
  itemTitle: { fontFamily: fonts.serif, fontSize: 18, lineHeight: 24 },
  heroValue: { fontFamily: fonts.display, fontSize: 56, lineHeight: 68 },
  largeValue: { fontFamily: fonts.display, fontSize: 36, lineHeight: 44 },
  statValue: { fontFamily: fonts.display, fontSize: 20, lineHeight: 24 },
  smallValue: { fontFamily: fonts.display, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.mono, fontSize: 14, lineHeight: 22 },
  caption: { fontFamily: fonts.mono, fontSize: 12, lineHeight: 18 },
  label: {
    fontFamily: fonts.monoMedium,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.5,
    textTransform: "uppercase",
  },
  button: {
    fontFamily: fonts.monoMedium,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 1.8,
    textTransform: "uppercase",
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

/** The 4-point spacing scale. */
export function getSpace(steps: number): number {
  return steps * 4;
}

export const GUTTER = getSpace(5);
export const RADIUS = 4;
export const MIN_TOUCH_SIZE = 44;

/** Fixes the theme of a subtree, such as a share card. Elsewhere it follows the system. */
export const ThemeOverride = createContext<ThemeName | null>(null);

export function useThemeName(): ThemeName {
  const systemScheme = useColorScheme();
  return use(ThemeOverride) ?? (systemScheme === "dark" ? "dark" : "light");
}

export function useColors(): Colors {
  return themeColors[useThemeName()];
}

/** Builds a style sheet for each theme and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(buildStyles(lightColors)),
    dark: StyleSheet.create(buildStyles(darkColors)),
  };
  return function useStyles() {
    return sheets[useThemeName()];
  };
}
