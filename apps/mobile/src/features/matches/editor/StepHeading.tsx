import History from "lucide-react-native/icons/history";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { GameTile } from "@/ui/GameTile";
import { Column, Row } from "@/ui/Layout";
import { Notice } from "@/ui/Notice";
import { Text } from "@/ui/Text";

import type { MatchEditor } from "./useMatchEditor";

export interface StepProps {
  editor: MatchEditor;
  header: ReactElement;
}

/** The step's question over what has been chosen so far. */
export function StepHeading({
  editor,
  title,
}: {
  editor: MatchEditor;
  title: string;
}): ReactElement {
  const { t } = useTranslation();
  const game = editor.step === "game" ? null : editor.draft.game;
  const count = editor.draft.participants.length;
  return (
    <Column gap={3}>
      {editor.isRestored && (
        <Notice
          icon={History}
          message={t("matches.editor.restored")}
          action={{ label: t("matches.editor.startAgain"), onPress: editor.discard }}
        />
      )}
      <Row gap={3}>
        {game && <GameTile game={game} size={56} />}
        <Column fill>
          <Text variant="screenTitle" role="heading">
            {title}
          </Text>
          {game && (
            <Text variant="caption" color="textMuted">
              {game.name} · {t("common.playerCount", { count })}
            </Text>
          )}
        </Column>
      </Row>
    </Column>
  );
}
