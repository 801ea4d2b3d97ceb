import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { Button } from "@/ui/Button";
import { FormTextField } from "@/ui/FormTextField";
import { Heading } from "@/ui/Heading";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { TopBar } from "@/ui/TopBar";

import { useRequestCode } from "./useRequestCode";
import { isRetryableError, useErrorMessage } from "../navigation/useErrorMessage";
import { useGoBack } from "../navigation/useGoBack";

interface EmailStepProps {
  initialEmail: string;
  isSessionExpired: boolean;
  onCodeSent(email: string): void;
}

export function EmailStep({
  initialEmail,
  isSessionExpired,
  onCodeSent,
}: EmailStepProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack("/");
  const getErrorMessage = useErrorMessage();
  const codeRequest = useRequestCode();
  const emailSchema = z.email({
    pattern: z.regexes.unicodeEmail,
    error: t("errors.invalid_email"),
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ email: z.string().trim().pipe(emailSchema) })),
    defaultValues: { email: initialEmail },
  });
  const submitEmail = handleSubmit(({ email }) =>
    codeRequest.mutate(email, { onSuccess: () => onCodeSent(email) }),
  );

  return (
    <Screen
      header={<TopBar backLabel={t("common.back")} onBack={goBack} />}
      footer={
        <Button
          label={t(isRetryableError(codeRequest.error) ? "common.retry" : "auth.email.submit")}
          isLoading={codeRequest.isPending}
          onPress={submitEmail}
        />
      }
    >
      <Heading title={t("auth.email.title")} />
      <Text color="textMuted">
        {t(isSessionExpired ? "auth.email.expired" : "auth.email.message")}
      </Text>
      <FormTextField
        control={control}
        name="email"
        label={t("auth.email.label")}
        placeholder={t("auth.email.placeholder")}
        error={getErrorMessage(codeRequest.error)}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        onSubmitEditing={() => submitEmail()}
      />
    </Screen>
  );
}
