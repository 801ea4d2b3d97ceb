import Skull from "lucide-react-native/icons/skull";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { createThemedStyles, getSpace, RADIUS } from "@/theme";
import { Card } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { Laurel } from "@/ui/Laurel";
import { Column, Row } from "@/ui/Layout";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

import type { MatchEditor } from "./useMatchEditor";

const OUTCOMES = [
  { isCooperativeWin: true, labelKey: "matches.editor.weWon", icon: Trophy },
  { isCooperativeWin: false, labelKey: "matches.editor.weLost", icon: Skull },
] as const;

interface CooperativeResultProps {
  editor: MatchEditor;
  names: string;
  scoreInput: ReactNode;
}

export function CooperativeResult({
  editor,
  names,
  scoreInput,
}: CooperativeResultProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <Row role="radiogroup" gap={2} align="stretch">
        {OUTCOMES.map(({ isCooperativeWin, labelKey, icon }) => {
          const isSelected = editor.draft.isCooperativeWin === isCooperativeWin;
          return (
            <Touchable
              key={labelKey}
              role="radio"
              aria-label={t(labelKey)}
              aria-checked={isSelected}
              onPress={() => editor.updateDraft((draft) => ({ ...draft, isCooperativeWin }))}
              style={[styles.outcome, isSelected && styles.selected]}
            >
              <Laurel size={84} color={isSelected ? "accent" : "border"}>
                <Icon icon={icon} size={28} color={isSelected ? "accentText" : "textMuted"} />
              </Laurel>
              <Text variant="itemTitle" align="center">
                {t(labelKey)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      <Card style={styles.group}>
        <Column fill>
          <Text variant="itemTitle">{names}</Text>
        </Column>
        {scoreInput}
      </Card>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  outcome: {
    flex: 1,
    alignItems: "center",
    gap: getSpace(1),
    paddingVertical: getSpace(4),
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentBackground },
  group: {
    flexDirection: "row",
    alignItems: "center",
    padding: getSpace(2.5),
    paddingLeft: getSpace(4),
  },
}));
