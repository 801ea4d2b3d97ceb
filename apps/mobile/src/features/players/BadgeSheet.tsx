import { type Badge, type BadgeProgress, getMatchDay } from "@palmares/core";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getLocalDay, useFormatter } from "@/i18n/format";
import { useColors } from "@/theme";
import { Button } from "@/ui/Button";
import { Column } from "@/ui/Layout";
import { Sheet } from "@/ui/Sheet";
import { Text } from "@/ui/Text";

import { BadgeArtwork } from "./BadgeArtwork";
import { ProportionBar } from "./ProportionBar";
import { useCurrentLeague } from "../league-home/useCurrentLeague";

interface BadgeSheetProps {
  progress: BadgeProgress;
  onClose(): void;
}

export function BadgeSheet({ progress, onClose }: BadgeSheetProps): ReactElement {
  const { code, badge, currentCount, targetCount } = progress;
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const colors = useColors();
  const router = useRouter();
  const { matchesById, records } = useCurrentLeague();
  const match = badge?.matchId ? matchesById.get(badge.matchId) : undefined;

  function formatEarnedDay({ earnedAt }: Badge): string {
    return formatDay(match ? getMatchDay(match) : getLocalDay(new Date(earnedAt)), "long", true);
  }

  function openMatch(matchId: string): void {
    onClose();
    router.navigate(`/league/${records.league.id}/match/${matchId}`);
  }

  return (
    <Sheet
      title={t(`players.badges.names.${code}`)}
      isOpen
      onClose={onClose}
      footer={
        match && (
          <Button
            variant="secondary"
            label={t("players.badges.openMatch")}
            onPress={() => openMatch(match.id)}
          />
        )
      }
    >
      <Column gap={3} align="center">
        <BadgeArtwork code={code} size={140} isLocked={!badge} />
        <Text align="center">{t(`players.badges.descriptions.${code}`)}</Text>
      </Column>
      {!badge && (
        <ProportionBar
          height={8}
          segments={[
            { count: currentCount, color: colors.accent },
            { count: targetCount - currentCount, color: colors.border },
          ]}
        />
      )}
      <Text variant="label" color="accentText" align="center">
        {badge
          ? t("players.badges.earnedOn", { day: formatEarnedDay(badge) })
          : t("players.badges.progress", { current: currentCount, target: targetCount })}
      </Text>
    </Sheet>
  );
}
