import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createThemedStyles, getSpace, MIN_TOUCH_SIZE } from "@/theme";
import { Icon } from "@/ui/Icon";
import { Column, Row } from "@/ui/Layout";
import { Text } from "@/ui/Text";
import { TopBar } from "@/ui/TopBar";
import { Touchable } from "@/ui/Touchable";

import { useAndroidBack } from "./useAndroidBack";

interface StepHeaderProps<Step> {
  steps: readonly Step[];
  step: Step;
  /** Goes back a step. Android's back button does so too. */
  setStep(step: Step): void;
  onCancel(): void;
}

/** The top bar of a form that takes several steps. */
export function StepHeader<Step extends string>({
  steps,
  step,
  setStep,
  onCancel,
}: StepHeaderProps<Step>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const stepIndex = steps.indexOf(step);
  const previousStep = steps[stepIndex - 1];
  const progress = t("matches.editor.step", {
    step: stepIndex + 1,
    stepCount: steps.length,
  });

  useAndroidBack(previousStep === undefined ? null : () => setStep(previousStep));

  const progressText = (
    <Text variant="label" color="textMuted" maxFontSizeMultiplier={1.3}>
      {progress}
    </Text>
  );
  return (
    <Column style={styles.header}>
      <TopBar backLabel={t("common.cancel")} hasBackIcon={false} onBack={onCancel}>
        {previousStep === undefined ? (
          <View style={styles.progress}>{progressText}</View>
        ) : (
          <Touchable
            aria-label={t("matches.editor.previousStep")}
            onPress={() => setStep(previousStep)}
            style={styles.progress}
          >
            <Icon icon={ChevronLeft} />
            {progressText}
          </Touchable>
        )}
      </TopBar>
      <Row gap={1} accessible role="progressbar" aria-label={progress}>
        {steps.map((name, index) => (
          <View key={name} style={[styles.segment, index <= stepIndex && styles.reached]} />
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { paddingBottom: getSpace(3) },
  progress: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: getSpace(0.5),
    paddingRight: getSpace(2.5),
  },
  segment: { flex: 1, height: 2, backgroundColor: colors.border },
  reached: { backgroundColor: colors.accent },
}));
