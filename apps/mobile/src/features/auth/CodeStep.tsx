import type { VerifyResponse } from "@palmares/api-schema";
import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { unwrapResponse, useApi } from "@/api";
import { getLanguage } from "@/i18n/createI18n";
import { Button } from "@/ui/Button";
import { Heading } from "@/ui/Heading";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { TextField } from "@/ui/TextField";
import { TopBar } from "@/ui/TopBar";

import { useRequestCode } from "./useRequestCode";
import { useAndroidBack } from "../navigation/useAndroidBack";
import { isRetryableError, useErrorMessage } from "../navigation/useErrorMessage";

const CODE_LENGTH = 6;

interface CodeStepProps {
  email: string;
  onVerified(session: VerifyResponse): Promise<void>;
  onBack(): void;
}

export function CodeStep({ email, onVerified, onBack }: CodeStepProps): ReactElement {
  const { t, i18n } = useTranslation();
  const api = useApi();
  const getErrorMessage = useErrorMessage();
  const [code, setCode] = useState("");
  const resend = useRequestCode();
  const verification = useMutation({
    mutationFn: (enteredCode: string) => {
      const body = { email, code: enteredCode, locale: getLanguage(i18n) };
      return unwrapResponse(api.POST("/auth/verify", { body }));
    },
    onSuccess: onVerified,
  });

  useAndroidBack(onBack);

  function changeCode(text: string): void {
    const digits = text.replace(/\D/g, "").slice(0, CODE_LENGTH);
    if (digits === code) return;
    setCode(digits);
    if (digits.length === CODE_LENGTH) verification.mutate(digits);
    else verification.reset();
  }

  function resendCode(): void {
    setCode("");
    verification.reset();
    resend.mutate(email);
  }

  return (
    <Screen
      header={<TopBar backLabel={t("auth.code.changeEmail")} onBack={onBack} />}
      footer={
        <Button
          label={t(isRetryableError(verification.error) ? "common.retry" : "auth.code.submit")}
          isDisabled={code.length < CODE_LENGTH}
          isLoading={verification.isPending}
          onPress={() => verification.mutate(code)}
        />
      }
    >
      <Heading title={t("auth.code.title")} />
      <Text color="textMuted">{t("auth.code.message", { email })}</Text>
      <TextField
        isCode
        label={t("auth.code.label")}
        value={code}
        onChangeText={changeCode}
        hint={resend.isSuccess ? t("auth.code.resent") : undefined}
        error={getErrorMessage(verification.error ?? resend.error)}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
      />
      <Button
        variant="link"
        label={t("auth.code.resend")}
        isLoading={resend.isPending}
        onPress={resendCode}
      />
    </Screen>
  );
}
