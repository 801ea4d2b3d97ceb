import { useRouter } from "expo-router";
import Lock from "lucide-react-native/icons/lock";
import Pencil from "lucide-react-native/icons/pencil";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Share from "lucide-react-native/icons/share-2";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { LeagueTopBar } from "@/features/league-home/LeagueTopBar";
import { useCurrentLeague } from "@/features/league-home/useCurrentLeague";
import { useSaveLeagueChanges } from "@/features/league-home/useSaveLeagueChanges";
import { NotFoundScreen } from "@/features/navigation/NotFoundScreen";
import { useGoBack } from "@/features/navigation/useGoBack";
import { useSubmitOnce } from "@/features/navigation/useSubmitOnce";
import { MatchPhotos } from "@/features/photos/MatchPhotos";
import { MatchShareSheet } from "@/features/share-cards/MatchShareSheet";
import { ConflictBanner } from "@/features/sync/ConflictBanner";
import { type DeviceMatch, useUserId } from "@/sync";
import { Button } from "@/ui/Button";
import { ButtonRow } from "@/ui/ButtonRow";
import { Card } from "@/ui/Card";
import { ConfirmDialog } from "@/ui/ConfirmDialog";
import { IconButton } from "@/ui/IconButton";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";
import { useToast } from "@/ui/Toast";

import { getEditRefusalCode } from "./matchAccess";
import { LoggedBy, MatchHeading } from "./MatchFacts";
import { MatchResults } from "./MatchResults";
import { MatchUnavailableScreen } from "./MatchUnavailableScreen";
import { useMatchText } from "./useMatchText";

export function MatchDetailScreen({ matchId }: { matchId: string }): ReactElement {
  const { t } = useTranslation();
  const match = useCurrentLeague().matchesById.get(matchId);
  if (!match) return <NotFoundScreen />;
  if (match.deletedAt === null) return <MatchDetail match={match} />;
  return (
    <MatchUnavailableScreen
      icon={Trash}
      title={t("matches.detail.deletedTitle")}
      message={t("matches.detail.deletedMessage")}
    />
  );
}

function MatchDetail({ match }: { match: DeviceMatch }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const showToast = useToast();
  const { describeOutcome } = useMatchText();
  const league = useCurrentLeague();
  const saveChanges = useSaveLeagueChanges();
  const goBack = useGoBack(`/league/${match.leagueId}/matches`);
  const [openSheet, setOpenSheet] = useState<"share" | "delete" | null>(null);
  const refusalCode = getEditRefusalCode(league, match, useUserId());
  const isEditable = refusalCode === null;
  const isRejected = match.syncState === "rejected";
  const rejectionCode = league.unsyncedChanges.find(
    ({ change, state }) =>
      state === "rejected" && change.type === "match.save" && change.record.id === match.id,
  )?.rejectionCode;
  const isRestorable = !league.isLocal && league.replay.outcomesByMatchId.has(match.id);
  const outcomeText = describeOutcome(match, "won");
  const closeSheet = (): void => setOpenSheet(null);

  const deleteMatch = useSubmitOnce(() => {
    closeSheet();
    if (!saveChanges([{ type: "match.delete", matchId: match.id }])) return false;
    showToast(t("matches.detail.deleted"));
    goBack();
    return true;
  });

  const header = (
    <LeagueTopBar>
      {!isRejected && (
        <IconButton icon={Share} label={t("common.share")} onPress={() => setOpenSheet("share")} />
      )}
      {isEditable && (
        <IconButton
          icon={Trash}
          label={t("matches.detail.delete")}
          onPress={() => setOpenSheet("delete")}
        />
      )}
    </LeagueTopBar>
  );
  const footer = league.readOnlyReason === null && (
    <ButtonRow>
      {!isRejected && (
        <Button
          variant="secondary"
          icon={RotateCcw}
          label={t("matches.saved.rematch")}
          onPress={() => router.navigate(`/league/${match.leagueId}/log?rematchOf=${match.id}`)}
        />
      )}
      {isEditable && (
        <Button
          icon={Pencil}
          label={isRejected ? t("matches.detail.fix") : t("common.edit")}
          onPress={() => router.navigate(`/league/${match.leagueId}/log?matchId=${match.id}`)}
        />
      )}
    </ButtonRow>
  );
  return (
    <Screen header={header} footer={footer}>
      <MatchHeading match={match} />
      {isRejected && (
        <Notice
          tone="error"
          message={t("matches.detail.refused", {
            reason: t(`errors.${rejectionCode ?? "unknown_reference"}`),
          })}
        />
      )}
      <ConflictBanner matchId={match.id} />
      <Section title={match.isRated ? outcomeText : `${outcomeText} · ${t("matches.unrated")}`}>
        <MatchResults match={match} />
      </Section>
      {match.note !== null && (
        <Section title={t("matches.editor.note")} gap={2}>
          <Card>
            <Text selectable>{match.note}</Text>
          </Card>
        </Section>
      )}
      <MatchPhotos matchId={match.id} isEditable={isEditable} />
      {refusalCode === "season_finished" && (
        <Notice icon={Lock} message={t("errors.season_finished")} />
      )}
      <LoggedBy match={match} />
      <MatchShareSheet matchId={match.id} isOpen={openSheet === "share"} onClose={closeSheet} />
      <ConfirmDialog
        isOpen={openSheet === "delete"}
        title={t("matches.detail.deleteTitle")}
        message={t(`matches.detail.${isRestorable ? "deleteMessage" : "deletePermanentMessage"}`)}
        confirmLabel={t("common.delete")}
        isDestructive
        onConfirm={deleteMatch}
        onCancel={closeSheet}
      />
    </Screen>
  );
}
