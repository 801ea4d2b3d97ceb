import type { Championship } from "@palmares/api-schema";
import type { RoundResult } from "@palmares/core";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Divider } from "@/ui/Divider";
import { Section } from "@/ui/Section";

import { RoundDetails } from "./RoundDetails";
import { RoundRow } from "./RoundRow";

interface RoundListProps {
  championship: Championship;
  rounds: readonly RoundResult[];
}

/** A tap on a round shows its matches and actions under it. A draft's rounds have neither. */
export function RoundList({ championship, rounds }: RoundListProps): ReactElement {
  const { t } = useTranslation();
  const [expandedRoundId, setExpandedRoundId] = useState<string | null>(null);
  return (
    <Section title={t("championships.round.sectionTitle")}>
      {rounds.map((result) => {
        const isExpanded = result.round.id === expandedRoundId;
        return (
          <View key={result.round.id}>
            <RoundRow
              result={result}
              championshipStatus={championship.status}
              isExpanded={isExpanded}
              onToggle={() => setExpandedRoundId(isExpanded ? null : result.round.id)}
            />
            {isExpanded && <RoundDetails championship={championship} result={result} />}
            <Divider />
          </View>
        );
      })}
    </Section>
  );
}
