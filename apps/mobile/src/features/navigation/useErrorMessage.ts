import { useTranslation } from "react-i18next";

import { ApiError } from "@/api";

/** Returns the function that words a thrown error for the user, and gives undefined for none. */
export function useErrorMessage(): (error: unknown) => string | undefined {
  const { t } = useTranslation();
  return (error) => {
    if (error === null || error === undefined) return undefined;
    if (!(error instanceof ApiError)) return t("errors.unexpected");
    // A newer server may send a code that this version has no text for.
    return t(`errors.${error.code}`, { defaultValue: t("errors.unexpected") });
  };
}

/** The request never got an answer, so sending the same one again may work. */
export function isRetryableError(error: unknown): boolean {
  return error instanceof ApiError && (error.code === "network" || error.code === "timeout");
}
