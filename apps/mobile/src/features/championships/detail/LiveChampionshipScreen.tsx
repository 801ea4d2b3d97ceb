import type { Championship } from "@palmares/api-schema";
import { getChampionshipTable } from "@palmares/core";
import Share2 from "lucide-react-native/icons/share-2";
import Trophy from "lucide-react-native/icons/trophy";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useCanManage } from "@/features/league-home/leagueAccess";
import { useCurrentLeague } from "@/features/league-home/useCurrentLeague";
import { useGoBack } from "@/features/navigation/useGoBack";
import { SeasonShareSheet } from "@/features/share-cards/SeasonShareSheet";
import { SyncNotice } from "@/features/sync/SyncNotice";
import { getSpace } from "@/theme";
import { Card } from "@/ui/Card";
import { Heading } from "@/ui/Heading";
import { Icon } from "@/ui/Icon";
import { IconButton } from "@/ui/IconButton";
import { Laurel } from "@/ui/Laurel";
import { Column, Row } from "@/ui/Layout";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { useToast } from "@/ui/Toast";
import { TopBar } from "@/ui/TopBar";

import { useChampionshipText } from "../useChampionshipText";
import { FinishDialog } from "./FinishDialog";
import { MainAction } from "./MainAction";
import { OwnerMenu } from "./OwnerMenu";
import { RoundList } from "./RoundList";
import { RoundPointsGrid } from "./RoundPointsGrid";
import { StandingsTable } from "./StandingsTable";
import { useOutdatedFinishId } from "./useOutdatedFinishId";

/** A draft or an active championship. */
export function LiveChampionshipScreen({
  championship,
}: {
  championship: Championship;
}): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { replay, readOnlyReason } = useCurrentLeague();
  const { formatProgress, formatScoring } = useChampionshipText();
  const goBack = useGoBack(`/league/${championship.leagueId}/championships`);
  const canManage = useCanManage();
  const isFinishOutdated = useOutdatedFinishId(championship.id) !== undefined;
  const [openSheet, setOpenSheet] = useState<"share" | "finish" | null>(null);
  const table = getChampionshipTable(replay, championship);
  const hasStandings = table.standings.length > 0;

  function reviewFinish(): void {
    if (hasStandings) setOpenSheet("finish");
    else showToast(t("championships.finish.needsMatch"));
  }

  const header = (
    <TopBar backLabel={t("championships.title")} onBack={goBack}>
      {hasStandings && (
        <IconButton
          icon={Share2}
          label={t("shareCards.season.liveTitle")}
          onPress={() => setOpenSheet("share")}
        />
      )}
      {canManage && (
        <OwnerMenu
          championship={championship}
          rounds={table.rounds}
          onFinish={reviewFinish}
          onDeleted={goBack}
        />
      )}
    </TopBar>
  );

  return (
    <Screen
      header={header}
      footer={!readOnlyReason && <MainAction championship={championship} onFinish={reviewFinish} />}
    >
      <Heading
        title={championship.name}
        subtitle={`${formatProgress(championship)} · ${formatScoring(championship)}`}
      />
      {isFinishOutdated ? (
        <Notice tone="error" message={t("errors.standings_outdated")} />
      ) : (
        <SyncNotice leagueId={championship.leagueId} />
      )}
      {hasStandings ? (
        <Card isFramed style={styles.table}>
          <StandingsTable title={t("championships.table.live")} standings={table.standings} />
        </Card>
      ) : (
        <EmptyTable isDraft={championship.status === "draft"} />
      )}
      <RoundList championship={championship} rounds={table.rounds} />
      <RoundPointsGrid table={table} />
      <FinishDialog
        championship={championship}
        standings={table.standings}
        isOpen={openSheet === "finish"}
        onClose={() => setOpenSheet(null)}
      />
      <SeasonShareSheet
        championship={championship}
        isOpen={openSheet === "share"}
        onClose={() => setOpenSheet(null)}
      />
    </Screen>
  );
}

function EmptyTable({ isDraft }: { isDraft: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card isFramed>
      <Row gap={4}>
        <Laurel size={64}>
          <Icon icon={Trophy} size={22} />
        </Laurel>
        <Column gap={1} fill>
          <Text variant="label" color="accentText">
            {t(isDraft ? "championships.status.draft" : "championships.table.live")}
          </Text>
          <Text variant="caption" color="textMuted">
            {t(isDraft ? "championships.draft.note" : "championships.table.empty")}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { paddingBottom: getSpace(1) },
});
