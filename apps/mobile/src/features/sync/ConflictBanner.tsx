import GitCompareArrows from "lucide-react-native/icons/git-compare-arrows";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { type DeviceMatch, useUserId } from "@/sync";
import { createThemedStyles } from "@/theme";
import { Button } from "@/ui/Button";
import { ButtonRow } from "@/ui/ButtonRow";
import { Card } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Layout";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";

import { DifferenceList } from "./DifferenceList";
import { useMatchDifferences } from "./useMatchDifferences";
import { useRevisions } from "./useRevisions";
import { useCurrentLeague } from "../league-home/useCurrentLeague";
import { useSaveLeagueChanges } from "../league-home/useSaveLeagueChanges";
import { getEditRefusalCode } from "../matches/matchAccess";

/** Renders nothing unless the match was edited on two devices at once. */
export function ConflictBanner({ matchId }: { matchId: string }): ReactElement | null {
  const match = useCurrentLeague().matchesById.get(matchId);
  return match?.hasConflict && match.deletedAt === null ? <ConflictCard match={match} /> : null;
}

function ConflictCard({ match }: { match: DeviceMatch }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const refusalCode = getEditRefusalCode(useCurrentLeague(), match, useUserId());
  const saveChanges = useSaveLeagueChanges();
  const getDifferences = useMatchDifferences();
  const { data, isError, isPending } = useRevisions(match.id);

  const otherVersion = data?.find(({ action }) => action === "conflict")?.replacedVersion;
  const missingKey = isError ? "needsConnection" : isPending ? "loading" : "unavailable";
  const canResolve = refusalCode === null || refusalCode === "season_finished";
  const dismissal = { type: "match.dismissConflict", matchId: match.id } as const;

  return (
    <Card style={styles.card}>
      <Row gap={2}>
        <Icon icon={GitCompareArrows} color="negative" />
        <Text variant="itemTitle" role="heading">
          {t("sync.conflict.title")}
        </Text>
      </Row>
      <Text variant="caption" color="textMuted">
        {t("sync.conflict.message")}
      </Text>
      {otherVersion ? (
        <Section title={t("sync.conflict.otherVersion")}>
          <DifferenceList differences={getDifferences(otherVersion, match)} />
        </Section>
      ) : (
        <Text variant="caption">{t(`sync.conflict.${missingKey}`)}</Text>
      )}
      {canResolve && (
        <ButtonRow>
          <Button
            variant="secondary"
            label={t("sync.conflict.keep")}
            onPress={() => saveChanges([dismissal])}
          />
          {otherVersion && refusalCode === null && (
            <Button
              variant="secondary"
              label={t("sync.conflict.useOther")}
              onPress={() => saveChanges([{ type: "match.save", record: otherVersion }, dismissal])}
            />
          )}
        </ButtonRow>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({ card: { borderColor: colors.negative } }));
