import type { BadgeCode, BadgeProgress } from "@palmares/core";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";

import { getSpace } from "@/theme";
import { Row } from "@/ui/Layout";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

import { BadgeArtwork } from "./BadgeArtwork";
import { BadgeSheet } from "./BadgeSheet";

export function BadgeGrid({ badges }: { badges: readonly BadgeProgress[] }): ReactElement {
  const { t } = useTranslation();
  const [openCode, setOpenCode] = useState<BadgeCode | null>(null);
  const earned = badges.filter(({ badge }) => badge !== null);
  const locked = badges.filter(({ badge }) => badge === null);
  const openProgress = badges.find(({ code }) => code === openCode);
  return (
    <Section title={t("players.badges.title", { earned: earned.length, total: badges.length })}>
      <Row align="flex-start" wrap>
        {[...earned, ...locked].map((progress) => (
          <BadgeTile
            key={progress.code}
            progress={progress}
            onPress={() => setOpenCode(progress.code)}
          />
        ))}
      </Row>
      {openProgress && <BadgeSheet progress={openProgress} onClose={() => setOpenCode(null)} />}
    </Section>
  );
}

function BadgeTile({
  progress,
  onPress,
}: {
  progress: BadgeProgress;
  onPress(): void;
}): ReactElement {
  const { code, badge, currentCount: current, targetCount: target } = progress;
  const { t } = useTranslation();
  const isLargeText = useWindowDimensions().fontScale > 1;
  const name = t(`players.badges.names.${code}`);
  const label = badge
    ? t("players.badges.earnedLabel", { name })
    : t("players.badges.lockedLabel", {
        name,
        progress: t("players.badges.progress", { current, target }),
      });
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.tile, isLargeText && styles.wideTile]}
    >
      <BadgeArtwork code={code} size={62} isLocked={!badge} />
      <Text variant="caption" color={badge ? "text" : "textMuted"} align="center">
        {name}
      </Text>
      {!badge && (
        <Text variant="caption" color="accentText">
          {current}/{target}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: "25%",
    alignItems: "center",
    paddingHorizontal: getSpace(0.5),
    paddingVertical: getSpace(1.5),
  },
  wideTile: { width: "50%" },
});
