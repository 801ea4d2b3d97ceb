import { useRouter } from "expo-router";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { Screen } from "@/ui/Screen";
import { TopBar } from "@/ui/TopBar";

import { useGoBack } from "./useGoBack";

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack("/");
  return (
    <Screen
      header={<TopBar backLabel={t("common.back")} onBack={goBack} />}
      footer={
        <Button label={t("common.notFound.action")} onPress={() => router.dismissTo("/leagues")} />
      }
    >
      <EmptyState
        icon={SearchX}
        title={t("common.notFound.title")}
        message={t("common.notFound.message")}
      />
    </Screen>
  );
}
