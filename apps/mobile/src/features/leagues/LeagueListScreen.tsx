import { compareStrings } from "@palmares/core";
import { useRouter } from "expo-router";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Plus from "lucide-react-native/icons/plus";
import Shield from "lucide-react-native/icons/shield";
import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { type LeagueView, useAccount, useLeagues, useLocalLeagueName, useSyncStatus } from "@/sync";
import { getSpace } from "@/theme";
import { Button } from "@/ui/Button";
import { ButtonRow } from "@/ui/ButtonRow";
import { EmptyState } from "@/ui/EmptyState";
import { Heading } from "@/ui/Heading";
import { Column } from "@/ui/Layout";
import { LoadingState } from "@/ui/LoadingState";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";

import { LeagueCard } from "./LeagueCard";
import { LocalLeagueOffer } from "./LocalLeagueOffer";
import { useIsLocalLimitReached } from "./useIsLocalLimitReached";
import { PlayerDirectoryProvider } from "../members/playerDirectory";
import { SyncIndicator } from "../sync/SyncIndicator";

function getLastActivity({ records, replay }: LeagueView): string {
  return replay.outcomes.at(-1)?.match.playedAt ?? records.league.createdAt;
}

export function LeagueListScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const isLocal = useAccount().status === "local";
  const leagues = [...useLeagues()].sort((first, second) =>
    compareStrings(getLastActivity(second), getLastActivity(first)),
  );
  const localLeagueName = useLocalLeagueName();
  const hasOffer = localLeagueName !== null;
  const isLocalLimitReached = useIsLocalLimitReached();

  const footer = !isLocalLimitReached && (
    <ButtonRow>
      {!isLocal && (
        <Button
          variant="secondary"
          label={t("leagues.list.join")}
          onPress={() => router.navigate("/join")}
        />
      )}
      <Button
        variant={hasOffer ? "secondary" : "primary"}
        icon={Plus}
        label={t("leagues.list.create")}
        onPress={() => router.navigate("/create-league")}
      />
    </ButtonRow>
  );

  return (
    <Screen footer={footer} hasTabBar>
      <Column style={styles.heading}>
        <Heading title={t("leagues.list.title")} accessory={<SyncIndicator />} />
      </Column>
      {hasOffer && <LocalLeagueOffer name={localLeagueName} />}
      {leagues.length === 0 && !hasOffer && <EmptyLeagueList isLocal={isLocal} />}
      {leagues.length > 0 && (
        <Column gap={4}>
          {leagues.map((league, index) => (
            <PlayerDirectoryProvider
              key={league.records.league.id}
              players={league.records.players}
            >
              <LeagueCard league={league} isFramed={index === 0 && !hasOffer} />
            </PlayerDirectoryProvider>
          ))}
        </Column>
      )}
      {isLocalLimitReached && (
        <Notice
          icon={Smartphone}
          message={t("leagues.list.localNotice")}
          action={{ label: t("leagues.list.signIn"), onPress: () => router.navigate("/sign-in") }}
        />
      )}
    </Screen>
  );
}

function EmptyLeagueList({ isLocal }: { isLocal: boolean }): ReactElement {
  const { t } = useTranslation();
  const { phase, hasPulled } = useSyncStatus();
  if (hasPulled) {
    return (
      <EmptyState
        icon={Shield}
        title={t("leagues.list.emptyTitle")}
        message={t(isLocal ? "leagues.list.emptyLocalMessage" : "leagues.list.emptyMessage")}
      />
    );
  }
  if (phase === "syncing") return <LoadingState message={t("leagues.list.loading")} />;
  return (
    <EmptyState
      icon={CloudOff}
      title={t("leagues.list.unreachableTitle")}
      message={t("leagues.list.unreachableMessage")}
    />
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: getSpace(4) } });
