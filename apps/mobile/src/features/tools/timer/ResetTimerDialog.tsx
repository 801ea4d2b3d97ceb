import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "@/ui/ConfirmDialog";

interface ResetTimerDialogProps {
  isOpen: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export function ResetTimerDialog(props: ResetTimerDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      {...props}
      title={t("tools.timer.confirmReset.title")}
      message={t("tools.timer.confirmReset.message")}
      confirmLabel={t("tools.timer.confirmReset.confirm")}
      isDestructive
    />
  );
}
