import { usePreventRemove } from "expo-router/react-navigation";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormatter } from "@/i18n/format";
import { useServices } from "@/services/context";
import { createThemedStyles, getSpace } from "@/theme";
import { Button } from "@/ui/Button";
import { Laurel } from "@/ui/Laurel";
import { Column } from "@/ui/Layout";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { TopBar } from "@/ui/TopBar";

import type { SaveProgress } from "./useBatchedSave";

interface ProgressScreenProps {
  title: string;
  progress: SaveProgress;
  /** Offered only after a failure. */
  onClose(): void;
}

export function ProgressScreen({ title, progress, onClose }: ProgressScreenProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatPercent } = useFormatter();
  const { screenLock } = useServices();
  const { savedCount, totalCount, retry } = progress;
  const ratio = totalCount === 0 ? 0 : savedCount / totalCount;
  const countText = t("importExport.progress.count", { savedCount, totalCount });

  useEffect(() => screenLock.keepAwake(), [screenLock]);
  usePreventRemove(retry === null, () => undefined);

  return (
    <Screen
      header={
        retry && <TopBar backLabel={t("common.close")} hasBackIcon={false} onBack={onClose} />
      }
      footer={retry && <Button label={t("common.retry")} onPress={retry} />}
    >
      <Column gap={4} align="center" justify="center" style={styles.content}>
        <Laurel size={168}>
          <Text variant="statValue" color="accentText" maxFontSizeMultiplier={1.3}>
            {formatPercent(ratio)}
          </Text>
        </Laurel>
        <Text variant="sheetTitle" align="center" role="heading">
          {retry ? t("importExport.progress.stopped") : title}
        </Text>
        <View accessible role="progressbar" aria-label={countText} style={styles.track}>
          <View style={[styles.bar, { width: `${ratio * 100}%` }]} />
        </View>
        <Text align="center">{countText}</Text>
        {!retry && (
          <Text variant="caption" color="textMuted" align="center">
            {t("importExport.progress.keepOpen")}
          </Text>
        )}
      </Column>
      {retry && <Notice tone="error" message={t("errors.storage")} />}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flexGrow: 1 },
  track: { width: "70%", height: getSpace(1), backgroundColor: colors.border },
  bar: { height: "100%", backgroundColor: colors.accent },
}));
