import { useQuery } from "@tanstack/react-query";
import BellOff from "lucide-react-native/icons/bell-off";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "@/services/context";
import { Notice } from "@/ui/Notice";
import { Section } from "@/ui/Section";
import { SwitchRow } from "@/ui/SwitchRow";

import { usePreference } from "./usePreference";

export function NotificationSection(): ReactElement {
  const { t } = useTranslation();
  const { notifications, lifecycle, openSystemSettings } = useServices();
  const [isEnabled, setIsEnabled] = usePreference("isNotificationsEnabled");
  const { data: permission, refetch } = useQuery({
    queryKey: ["notificationPermission"],
    queryFn: () => notifications.getPermission(),
  });

  // The permission can change in the system settings while the app is in the background.
  useEffect(() => lifecycle.subscribe(() => void refetch()), [lifecycle, refetch]);

  async function toggleNotifications(isTurnedOn: boolean): Promise<void> {
    setIsEnabled(isTurnedOn);
    if (!isTurnedOn) return;
    await notifications.requestPermission();
    await refetch();
  }

  return (
    <Section title={t("settings.notifications.title")} gap={2}>
      <SwitchRow
        label={t("settings.notifications.label")}
        description={t("settings.notifications.description")}
        value={isEnabled && permission === "granted"}
        onChange={toggleNotifications}
      />
      {isEnabled && permission === "denied" && (
        <Notice
          icon={BellOff}
          message={t("settings.notifications.denied")}
          action={{ label: t("common.openSettings"), onPress: openSystemSettings }}
        />
      )}
    </Section>
  );
}
