import { useRouter } from "expo-router";
import MailOpen from "lucide-react-native/icons/mail-open";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useApi } from "@/api";
import { joinLeague } from "@/api/leagues";
import { useServices } from "@/services/context";
import { useAccount, useGetLeagueView } from "@/sync";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { Heading } from "@/ui/Heading";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { TextField } from "@/ui/TextField";
import { useToast } from "@/ui/Toast";
import { TopBar } from "@/ui/TopBar";

import { useLeagueRequest } from "../league-home/useLeagueRequest";
import { isGuest } from "../members/playerKinds";
import { isRetryableError, useErrorMessage } from "../navigation/useErrorMessage";
import { useGoBack } from "../navigation/useGoBack";

const JOIN_CODE_LENGTH = 6;

/** Accepts a code in any case or spacing, or a whole invitation link. */
function extractJoinCode(text: string): string {
  const [, linkedCode] = /\/join\/(\w+)/.exec(text) ?? [];
  return (linkedCode ?? text)
    .replace(/[^a-z0-9]/gi, "")
    .toUpperCase()
    .slice(0, JOIN_CODE_LENGTH);
}

export function JoinScreen({ linkedCode = "" }: { linkedCode?: string }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack("/");
  const { status } = useAccount();
  const joinCode = extractJoinCode(linkedCode);
  const header = <TopBar backLabel={t("common.back")} onBack={goBack} />;

  if (status === "signedIn")
    return <JoinForm key={joinCode} header={header} initialCode={joinCode} />;
  return (
    <Screen
      header={header}
      footer={
        <Button
          label={t("auth.welcome.signIn")}
          onPress={() => router.navigate({ pathname: "/sign-in", params: { joinCode } })}
        />
      }
    >
      <EmptyState
        icon={MailOpen}
        title={t("leagues.join.signInTitle")}
        message={t("leagues.join.signInMessage")}
      />
    </Screen>
  );
}

function JoinForm({
  header,
  initialCode,
}: {
  header: ReactElement;
  initialCode: string;
}): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const api = useApi();
  const { notifications } = useServices();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const getLeagueView = useGetLeagueView();
  const [code, setCode] = useState(initialCode);
  const request = useLeagueRequest(() => joinLeague(api, code));
  const isComplete = code.length === JOIN_CODE_LENGTH;

  function openLeague({ leagueId }: { leagueId: string }): void {
    // Joining is when other people's news starts to matter, so the system prompt makes sense here.
    void notifications.requestPermission();
    const league = getLeagueView(leagueId);
    if (!league) {
      showToast(t("leagues.join.joined"));
      router.dismissTo("/leagues");
    } else if (league.records.players.some(isGuest)) {
      router.replace(`/league/${leagueId}/claim`);
    } else {
      router.replace(`/league/${leagueId}/standings`);
    }
  }

  function submitCode(): void {
    if (isComplete) request.mutate(undefined, { onSuccess: openLeague });
  }

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={t(isRetryableError(request.error) ? "common.retry" : "leagues.join.submit")}
          isDisabled={!isComplete}
          isLoading={request.isPending}
          onPress={submitCode}
        />
      }
    >
      <Heading title={t("leagues.join.title")} />
      <Text color="textMuted">{t("leagues.join.message")}</Text>
      <TextField
        isCode
        label={t("leagues.invite.code")}
        value={code}
        onChangeText={(text) => {
          setCode(extractJoinCode(text));
          if (request.isError) request.reset();
        }}
        error={getErrorMessage(request.error)}
        autoFocus={initialCode === ""}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={submitCode}
      />
    </Screen>
  );
}
