import type { Round } from "@palmares/api-schema";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useCurrentLeague } from "@/features/league-home/useCurrentLeague";
import { Button } from "@/ui/Button";

interface LogMatchButtonProps {
  round: Round;
  /** The screen's primary button names the round; the one inside a round does not. */
  isPrimary?: boolean;
}

export function LogMatchButton({ round, isPrimary = false }: LogMatchButtonProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { league } = useCurrentLeague().records;
  return (
    <Button
      variant={isPrimary ? "primary" : "secondary"}
      label={
        isPrimary
          ? t("championships.round.logMatch", { number: round.index + 1 })
          : t("common.logMatch")
      }
      onPress={() => router.navigate(`/league/${league.id}/log?roundId=${round.id}`)}
    />
  );
}
