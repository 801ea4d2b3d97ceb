import { useTranslation } from "react-i18next";

import { useToast } from "@/ui/Toast";

/** Runs a write to device storage. When it throws, the user is told and the result is false. */
export function useReportedWrite(): (write: () => void) => boolean {
  const { t } = useTranslation();
  const showToast = useToast();
  return (write) => {
    try {
      write();
      return true;
    } catch {
      showToast(t("errors.storage"));
      return false;
    }
  };
}
