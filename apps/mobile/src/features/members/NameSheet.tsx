import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/ui/Button";
import { FormTextField } from "@/ui/FormTextField";
import { Sheet } from "@/ui/Sheet";

import { useNameForm } from "./useNameForm";

interface NameSheetProps {
  title: string;
  initialName: string;
  onSubmit(name: string): void;
  onClose(): void;
  isLoading?: boolean;
  error?: string;
}

/** Edits a person's name. Render it only while it is open. */
export function NameSheet({
  title,
  initialName,
  onSubmit,
  onClose,
  isLoading,
  error,
}: NameSheetProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useNameForm(initialName);
  const submitName = handleSubmit(({ name }) => onSubmit(name));
  return (
    <Sheet
      isOpen
      title={title}
      onClose={onClose}
      footer={<Button label={t("common.save")} isLoading={isLoading} onPress={submitName} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t("members.name.label")}
        error={error}
        autoFocus
        autoCapitalize="words"
        onSubmitEditing={() => submitName()}
      />
    </Sheet>
  );
}
