import type { Player } from "@palmares/api-schema";
import { FlashList } from "@shopify/flash-list";
import { useRouter } from "expo-router";
import UserCheck from "lucide-react-native/icons/user-check";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useApi } from "@/api";
import { claimGuest } from "@/api/leagues";
import { getSpace, GUTTER } from "@/theme";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { Heading } from "@/ui/Heading";
import { Screen } from "@/ui/Screen";
import { TopBar } from "@/ui/TopBar";

import { isGuest } from "./playerKinds";
import { PlayerRow } from "./PlayerRow";
import { useSharedMatchMessage } from "./useSharedMatchMessage";
import { useSortedPlayers } from "./useSortedPlayers";
import { useIsShared } from "../league-home/leagueAccess";
import { RequestDialog } from "../league-home/RequestDialog";
import { UnsharedLeagueScreen } from "../league-home/UnsharedLeagueScreen";
import { useCurrentLeague } from "../league-home/useCurrentLeague";

export function ClaimGuestScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const api = useApi();
  const { id: leagueId, name } = useCurrentLeague().records.league;
  const isShared = useIsShared();
  const describeError = useSharedMatchMessage();
  const guests = useSortedPlayers().filter(isGuest);
  const [selectedGuest, setSelectedGuest] = useState<Player | null>(null);
  if (!isShared) return <UnsharedLeagueScreen />;

  function openLeague(): void {
    router.dismissTo(`/league/${leagueId}/standings`);
  }

  const footer = guests.length > 0 && (
    <Button variant="secondary" label={t("members.claim.skip")} onPress={openLeague} />
  );

  return (
    <>
      <Screen
        header={<TopBar backLabel={name} onBack={openLeague} />}
        footer={footer}
        isScrollable={guests.length === 0}
      >
        {guests.length === 0 ? (
          <EmptyState
            icon={UserCheck}
            title={t("members.claim.emptyTitle")}
            message={t("members.claim.emptyMessage")}
          />
        ) : (
          <FlashList
            data={guests}
            keyExtractor={(guest) => guest.id}
            renderItem={({ item }) => (
              <PlayerRow playerId={item.id} onPress={() => setSelectedGuest(item)} />
            )}
            ListHeaderComponent={
              <Heading title={t("members.claim.title")} subtitle={t("members.claim.message")} />
            }
            ListHeaderComponentStyle={styles.heading}
            contentContainerStyle={styles.list}
          />
        )}
      </Screen>
      {selectedGuest && (
        <RequestDialog
          title={t("members.claim.confirmTitle", { name: selectedGuest.name })}
          message={t("members.claim.confirmMessage")}
          confirmLabel={t("members.claim.confirm")}
          sendRequest={() => claimGuest(api, { leagueId, playerId: selectedGuest.id })}
          describeError={describeError}
          onClose={() => setSelectedGuest(null)}
          onSuccess={openLeague}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER },
  heading: { paddingTop: getSpace(1), paddingBottom: getSpace(3) },
});
