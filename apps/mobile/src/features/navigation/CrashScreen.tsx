import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { Screen } from "@/ui/Screen";

export function CrashScreen({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen footer={<Button label={t("common.retry")} onPress={onRetry} />}>
      <EmptyState
        icon={TriangleAlert}
        title={t("common.crash.title")}
        message={t("common.crash.message")}
      />
    </Screen>
  );
}
