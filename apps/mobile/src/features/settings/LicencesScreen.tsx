import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Heading } from "@/ui/Heading";
import { Column } from "@/ui/Layout";
import { ListRow } from "@/ui/ListRow";
import { Screen } from "@/ui/Screen";
import { Sheet } from "@/ui/Sheet";
import { Text } from "@/ui/Text";
import { TopBar } from "@/ui/TopBar";

import licences from "./licences.generated.json";
import { useGoBack } from "../navigation/useGoBack";

type Licence = (typeof licences)[number];

export function LicencesScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack("/settings");
  const [selectedLicence, setSelectedLicence] = useState<Licence | null>(null);
  return (
    <Screen header={<TopBar backLabel={t("leagues.tabs.settings")} onBack={goBack} />}>
      <Heading title={t("settings.licences")} />
      <Column>
        {licences.map((licence) => (
          <ListRow
            key={licence.packageName}
            title={licence.packageName}
            subtitle={licence.identifier}
            onPress={licence.text === "" ? undefined : () => setSelectedLicence(licence)}
          />
        ))}
      </Column>
      {selectedLicence && (
        <Sheet isOpen title={selectedLicence.packageName} onClose={() => setSelectedLicence(null)}>
          <Text variant="caption" color="textMuted">
            {selectedLicence.text}
          </Text>
        </Sheet>
      )}
    </Screen>
  );
}
