import type { ReactElement } from "react";

import type { DateTimeInputProps } from "@/services/types";
import { fonts, getSpace, RADIUS, useColors, useThemeName } from "@/theme";

const MS_PER_MINUTE = 60_000;

function formatInputValue(date: Date, mode: DateTimeInputProps["mode"]): string {
  const localDate = new Date(date.getTime() - date.getTimezoneOffset() * MS_PER_MINUTE);
  return localDate.toISOString().slice(0, mode === "date" ? 10 : 16);
}

export function DateTimeInput(props: DateTimeInputProps): ReactElement {
  const { mode, value, maximumDate, locale, accessibilityLabel, onChange } = props;
  const colors = useColors();
  const style = {
    boxSizing: "border-box",
    width: "100%",
    minHeight: 52,
    paddingInline: getSpace(4),
    border: `1px solid ${colors.border}`,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
    color: colors.text,
    colorScheme: useThemeName(),
    fontFamily: fonts.mono,
    fontSize: 16,
  } as const;
  return (
    <input
      type={mode === "date" ? "date" : "datetime-local"}
      style={style}
      lang={locale}
      aria-label={accessibilityLabel}
      value={formatInputValue(value, mode)}
      max={maximumDate && formatInputValue(maximumDate, mode)}
      onChange={({ target }) => {
        // A date with no time would be parsed as UTC.
        if (target.value)
          onChange(new Date(mode === "date" ? `${target.value}T00:00` : target.value));
      }}
    />
  );
}
