import { useState } from "react";

import { useServices } from "@/services/context";
import { type Preferences, readPreferences, updatePreferences } from "@/storage/preferences";

import { useReportedWrite } from "../navigation/useReportedWrite";

/** Like `useState`, for one stored preference. */
export function usePreference<Key extends keyof Preferences>(
  key: Key,
): [Preferences[Key], (value: Preferences[Key]) => void] {
  const services = useServices();
  const tryWrite = useReportedWrite();
  const [value, setValue] = useState(() => readPreferences(services)[key]);

  function storeValue(nextValue: Preferences[Key]): void {
    if (tryWrite(() => updatePreferences(services, { [key]: nextValue }))) setValue(nextValue);
  }

  return [value, storeValue];
}
