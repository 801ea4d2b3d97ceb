import { createContext, use } from "react";

/** The few words that components of the design system show by themselves. */
interface UiLabels {
  close: string;
  cancel: string;
  search: string;
}

export const UiLabelsContext = createContext<UiLabels | null>(null);

export function useUiLabels(): UiLabels {
  const labels = use(UiLabelsContext);
  if (!labels) throw new Error("useUiLabels was called outside UiLabelsContext");
  return labels;
}
