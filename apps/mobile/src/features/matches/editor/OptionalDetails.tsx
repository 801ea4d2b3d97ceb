import { findRound, getMatchDay, getOpenRounds, type MatchDraft } from "@palmares/core";
import Calendar from "lucide-react-native/icons/calendar";
import Camera from "lucide-react-native/icons/camera";
import Pencil from "lucide-react-native/icons/pencil";
import Timer from "lucide-react-native/icons/timer";
import Trophy from "lucide-react-native/icons/trophy";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useCurrentLeague } from "@/features/league-home/useCurrentLeague";
import { PhotoGrid } from "@/features/photos/PhotoGrid";
import type { PhotoPicker } from "@/features/photos/usePhotoPicker";
import { getLocalDay, useFormatter } from "@/i18n/format";
import { useStartOfToday } from "@/services/useStartOfToday";
import { usePhotoActions } from "@/sync";
import { Chip } from "@/ui/Chip";
import { Row } from "@/ui/Layout";
import { Notice } from "@/ui/Notice";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";

import { formatRound } from "../useMatchText";
import { DurationSheet, NoteSheet, RoundSheet, TimeSheet } from "./DetailSheets";
import type { MatchEditor } from "./useMatchEditor";

const SHEETS = { time: TimeSheet, duration: DurationSheet, note: NoteSheet, round: RoundSheet };

interface OptionalDetailsProps {
  editor: MatchEditor;
  photoPicker: PhotoPicker;
  onOpenSheet(): void;
}

export function OptionalDetails({
  editor,
  photoPicker,
  onOpenSheet,
}: OptionalDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatTime, formatDuration } = useFormatter();
  const todayMs = useStartOfToday();
  const { getPhotoUri } = usePhotoActions();
  const { championships } = useCurrentLeague().records;
  const [sheetName, setSheetName] = useState<keyof typeof SHEETS | null>(null);
  const { game, time, durationMin, note, roundId, isRated, format } = editor.draft;
  const round = findRound(championships, roundId);
  const hasRounds =
    roundId !== null ||
    Boolean(editor.original?.match.roundId) ||
    getOpenRounds(championships, game?.id).length > 0;
  const photos = editor.photos.map(({ id }) => ({
    id,
    localUri: getPhotoUri(id),
    storageKey: null,
  }));
  const OpenSheet = sheetName && SHEETS[sheetName];

  function openSheet(name: keyof typeof SHEETS | "photos"): void {
    onOpenSheet();
    if (name === "photos") photoPicker.openPicker();
    else setSheetName(name);
  }

  function describeTime(playedTime: NonNullable<MatchDraft["time"]>): string {
    const day = getMatchDay(playedTime);
    const isToday = day === getLocalDay(new Date(todayMs));
    const dayText = isToday ? t("common.today") : formatDay(day, "short");
    return `${dayText}, ${formatTime(playedTime.playedAt, playedTime.utcOffsetMin)}`;
  }

  return (
    <Section title={t("matches.editor.optional")} gap={3}>
      <Row gap={2} wrap>
        <Chip
          icon={Calendar}
          label={time ? describeTime(time) : t("matches.editor.now")}
          isSelected={time !== null}
          onPress={() => openSheet("time")}
        />
        <Chip
          icon={Timer}
          label={durationMin === null ? t("matches.editor.duration") : formatDuration(durationMin)}
          isSelected={durationMin !== null}
          onPress={() => openSheet("duration")}
        />
        {/* A saved match's photos are changed on its own screen, where each change applies at once. */}
        {editor.original === null && (
          <Chip
            icon={Camera}
            label={
              photos.length > 0 ? t("photos.count", { count: photos.length }) : t("photos.title")
            }
            isSelected={photos.length > 0}
            isDisabled={!photoPicker.canAddPhotos}
            onPress={() => openSheet("photos")}
          />
        )}
        <Chip
          icon={Pencil}
          label={t("matches.editor.note")}
          isSelected={Boolean(note)}
          onPress={() => openSheet("note")}
        />
        {hasRounds && (
          <Chip
            icon={Trophy}
            label={round ? formatRound(round) : t("matches.editor.round")}
            isSelected={roundId !== null}
            onPress={() => openSheet("round")}
          />
        )}
      </Row>
      {round && (!isRated || format === "cooperative") && (
        <Notice message={t("matches.editor.unratedRound")} />
      )}
      {note ? (
        <Text variant="caption" color="textMuted" numberOfLines={3}>
          {note}
        </Text>
      ) : null}
      {photoPicker.pickerElement}
      <PhotoGrid photos={photos} onRemove={editor.removePhoto} />
      {OpenSheet && <OpenSheet editor={editor} onClose={() => setSheetName(null)} />}
    </Section>
  );
}
