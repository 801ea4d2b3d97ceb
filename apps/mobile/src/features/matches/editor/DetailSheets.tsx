import { zodResolver } from "@hookform/resolvers/zod";
import {
  findRound,
  getOpenRounds,
  type MatchDraft,
  MAX_DURATION_MIN,
  MAX_NOTE_LENGTH,
} from "@palmares/core";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { z } from "zod";

import { useCurrentLeague } from "@/features/league-home/useCurrentLeague";
import { useFormatter } from "@/i18n/format";
import { useServices } from "@/services/context";
import { Button } from "@/ui/Button";
import { CheckMark } from "@/ui/CheckMark";
import { Chip } from "@/ui/Chip";
import { FormTextField } from "@/ui/FormTextField";
import { Column, Row } from "@/ui/Layout";
import { ListRow } from "@/ui/ListRow";
import { Sheet } from "@/ui/Sheet";
import { TextField } from "@/ui/TextField";

import { formatRound } from "../useMatchText";
import { durationSchema, getUtcOffsetMin } from "./editorState";
import type { MatchEditor } from "./useMatchEditor";

const COMMON_DURATIONS_MIN = [15, 30, 45, 60, 90, 120, 180];

export interface SheetProps {
  editor: MatchEditor;
  onClose(): void;
}

function applyAndClose({ editor, onClose }: SheetProps, fields: Partial<MatchDraft>): void {
  editor.updateDraft((draft) => ({ ...draft, ...fields }));
  onClose();
}

export function TimeSheet(props: SheetProps): ReactElement {
  const { editor, onClose } = props;
  const { t, i18n } = useTranslation();
  const { DateTimeInput, getTime } = useServices();
  const [now] = useState(() => new Date(getTime()));
  const { time } = editor.draft;

  function changeTime(date: Date): void {
    const nextTime = { playedAt: date.toISOString(), utcOffsetMin: getUtcOffsetMin(date) };
    editor.updateDraft((draft) => ({ ...draft, time: nextTime }));
  }

  return (
    <Sheet
      isOpen
      title={t("matches.editor.time")}
      onClose={onClose}
      footer={<Button label={t("common.done")} onPress={onClose} />}
    >
      <DateTimeInput
        mode="datetime"
        value={time ? new Date(time.playedAt) : now}
        maximumDate={now}
        locale={i18n.language}
        accessibilityLabel={t("matches.editor.time")}
        onChange={changeTime}
      />
      {time && (
        <Button
          variant="link"
          label={t("matches.editor.useNow")}
          onPress={() => applyAndClose(props, { time: null })}
        />
      )}
    </Sheet>
  );
}

export function DurationSheet(props: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { durationMin } = props.editor.draft;
  const minutesSchema = z
    .string()
    .trim()
    .refine(
      (text) => text === "" || durationSchema.safeParse(text).success,
      t("matches.editor.durationError", { max: MAX_DURATION_MIN }),
    );
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ minutes: minutesSchema })),
    defaultValues: { minutes: String(durationMin ?? "") },
  });
  const submitDuration = handleSubmit(({ minutes }) =>
    applyAndClose(props, { durationMin: minutes === "" ? null : Number(minutes) }),
  );
  return (
    <Sheet
      isOpen
      title={t("matches.editor.duration")}
      onClose={submitDuration}
      footer={<Button label={t("common.done")} onPress={submitDuration} />}
    >
      <Row gap={2} wrap>
        {COMMON_DURATIONS_MIN.map((minutes) => (
          <Chip
            key={minutes}
            label={formatDuration(minutes)}
            isSelected={minutes === durationMin}
            onPress={() => applyAndClose(props, { durationMin: minutes })}
          />
        ))}
      </Row>
      <FormTextField
        control={control}
        name="minutes"
        label={t("matches.editor.durationField")}
        inputMode="numeric"
      />
    </Sheet>
  );
}

export function NoteSheet({ editor, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const note = editor.draft.note ?? "";
  return (
    <Sheet
      isOpen
      title={t("matches.editor.noteTitle")}
      onClose={onClose}
      footer={<Button label={t("common.done")} onPress={onClose} />}
    >
      <TextField
        label={t("matches.editor.note")}
        placeholder={t("matches.editor.notePlaceholder")}
        hint={t("matches.editor.noteLength", { length: note.length, max: MAX_NOTE_LENGTH })}
        value={note}
        maxLength={MAX_NOTE_LENGTH}
        multiline
        autoFocus
        onChangeText={(text) => editor.updateDraft((draft) => ({ ...draft, note: text || null }))}
        style={styles.note}
      />
    </Sheet>
  );
}

export function RoundSheet(props: SheetProps): ReactElement {
  const { editor, onClose } = props;
  const { t } = useTranslation();
  const { championships } = useCurrentLeague().records;
  // A match stays in its own round after that round closes.
  const originalRound = findRound(championships, editor.original?.match.roundId ?? null);
  const otherRounds = getOpenRounds(championships, editor.draft.game?.id).filter(
    ({ round }) => round.id !== originalRound?.round.id,
  );
  const options = [
    ...(originalRound ? [originalRound, ...otherRounds] : otherRounds).map((option) => ({
      roundId: option.round.id,
      label: formatRound(option),
    })),
    { roundId: null, label: t("matches.editor.noRound") },
  ];
  return (
    <Sheet isOpen title={t("matches.editor.round")} onClose={onClose}>
      <Column>
        {options.map(({ roundId, label }) => (
          <ListRow
            key={roundId ?? "none"}
            title={label}
            trailing={<CheckMark isChecked={roundId === editor.draft.roundId} />}
            isChecked={roundId === editor.draft.roundId}
            onPress={() => applyAndClose(props, { roundId })}
          />
        ))}
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({ note: { maxHeight: 200 } });
