import type { User } from "@palmares/api-schema";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { unwrapResponse, useApi } from "@/api";
import { Button } from "@/ui/Button";
import { FormTextField } from "@/ui/FormTextField";
import { Heading } from "@/ui/Heading";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { TopBar } from "@/ui/TopBar";

import { useNameForm } from "../members/useNameForm";
import { useErrorMessage } from "../navigation/useErrorMessage";
import { useGoBack } from "../navigation/useGoBack";

interface DisplayNameStepProps {
  /** The new session. It is stored only once the account has a name. */
  token: string;
  onSaved(user: User): Promise<void>;
}

export function DisplayNameStep({ token, onSaved }: DisplayNameStepProps): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const goBack = useGoBack("/");
  const getErrorMessage = useErrorMessage();
  const { control, handleSubmit } = useNameForm();
  const update = useMutation({
    mutationFn: (displayName: string) => {
      const headers = { Authorization: `Bearer ${token}` };
      return unwrapResponse(api.PATCH("/me", { headers, body: { displayName } }));
    },
    onSuccess: onSaved,
  });
  const submitName = handleSubmit(({ name }) => update.mutate(name));

  return (
    <Screen
      header={<TopBar backLabel={t("common.cancel")} hasBackIcon={false} onBack={goBack} />}
      footer={
        <Button label={t("common.continue")} isLoading={update.isPending} onPress={submitName} />
      }
    >
      <Heading title={t("auth.name.title")} />
      <Text color="textMuted">{t("auth.name.message")}</Text>
      <FormTextField
        control={control}
        name="name"
        label={t("members.name.ownLabel")}
        error={getErrorMessage(update.error)}
        autoFocus
        autoCapitalize="words"
        autoComplete="given-name"
        onSubmitEditing={() => submitName()}
      />
    </Screen>
  );
}
