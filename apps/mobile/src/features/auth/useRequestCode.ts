import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { unwrapResponse, useApi } from "@/api";
import { getLanguage } from "@/i18n/createI18n";

/** Emails a sign-in code, in the app's language, to the address that it is given. */
export function useRequestCode(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  const { i18n } = useTranslation();
  return useMutation({
    mutationFn: (email: string) =>
      unwrapResponse(api.POST("/auth/code", { body: { email, locale: getLanguage(i18n) } })),
  });
}
