import type { Championship } from "@palmares/api-schema";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SeasonCard } from "./SeasonCard";
import { ShareCardSheet, type ShareSheetProps } from "./ShareCardSheet";

export function SeasonShareSheet({
  championship,
  ...sheetProps
}: ShareSheetProps & { championship: Championship }): ReactElement {
  const { t } = useTranslation();
  const isFinished = championship.status === "finished";
  return (
    <ShareCardSheet
      title={t(`shareCards.season.${isFinished ? "title" : "liveTitle"}`)}
      imageName={championship.name}
      {...sheetProps}
    >
      <SeasonCard championship={championship} hasRunnersUp />
    </ShareCardSheet>
  );
}
