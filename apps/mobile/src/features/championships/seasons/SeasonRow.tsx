import type { Championship } from "@palmares/api-schema";
import { getChampionIds } from "@palmares/core";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PlayerAvatar } from "@/features/members/PlayerAvatar";
import { Card } from "@/ui/Card";
import { Laurel } from "@/ui/Laurel";
import { Column, Row } from "@/ui/Layout";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

import { useChampionshipText } from "../useChampionshipText";

export function SeasonRow({ season }: { season: Championship }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatChampions } = useChampionshipText();
  const [championId] = getChampionIds(season);
  return (
    <Touchable
      onPress={() => router.navigate(`/league/${season.leagueId}/championship/${season.id}`)}
    >
      <Card>
        <Row gap={3}>
          <Column gap={0.5} fill>
            <Text variant="label" color="accentText">
              {t("championships.status.finished")}
            </Text>
            <Text variant="sheetTitle">{season.name}</Text>
            <Text variant="caption" color="textMuted">
              {formatChampions(season)}
            </Text>
          </Column>
          <Laurel size={72}>
            {championId && <PlayerAvatar playerId={championId} size={40} />}
          </Laurel>
        </Row>
      </Card>
    </Touchable>
  );
}
