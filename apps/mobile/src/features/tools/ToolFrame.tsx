import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useGoBack } from "@/features/navigation/useGoBack";
import { getSpace } from "@/theme";
import { ChipGroup } from "@/ui/Chip";
import { Heading } from "@/ui/Heading";
import { Column } from "@/ui/Layout";
import { Screen } from "@/ui/Screen";
import { TopBar } from "@/ui/TopBar";

import { TOOL_NAMES, useToolsState, useToolsStore } from "./toolsState";

export interface ToolProps {
  /** False when the tools are a screen of their own, with a back button and no tab bar. */
  isTab: boolean;
}

interface ToolFrameProps extends ToolProps {
  children: ReactNode;
  footer: ReactNode;
}

export function ToolFrame({ isTab, children, footer }: ToolFrameProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack("/");
  const store = useToolsStore();
  const { selectedTool } = useToolsState();
  return (
    <Screen
      hasTabBar={isTab}
      header={!isTab && <TopBar backLabel={t("common.back")} onBack={goBack} />}
      footer={footer}
    >
      <Column gap={3} style={isTab && styles.tabHeading}>
        <Heading title={t("tools.title")} />
        <ChipGroup
          label={t("tools.selectTool")}
          options={TOOL_NAMES.map((name) => ({ value: name, label: t(`tools.${name}.title`) }))}
          value={selectedTool}
          onChange={(name) => store.setState({ selectedTool: name })}
        />
      </Column>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ tabHeading: { marginTop: getSpace(4) } });
