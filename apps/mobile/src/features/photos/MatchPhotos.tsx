import { compareStrings } from "@palmares/core";
import Camera from "lucide-react-native/icons/camera";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useCurrentLeague } from "@/features/league-home/useCurrentLeague";
import { useReportedWrite } from "@/features/navigation/useReportedWrite";
import { usePhotoActions, useSyncActions } from "@/sync";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { Section } from "@/ui/Section";

import { PhotoGrid } from "./PhotoGrid";
import { usePhotoPicker } from "./usePhotoPicker";

interface MatchPhotosProps {
  matchId: string;
  isEditable: boolean;
}

export function MatchPhotos({ matchId, isEditable }: MatchPhotosProps): ReactElement | null {
  const { t } = useTranslation();
  const { records, isLocal } = useCurrentLeague();
  const { addPhotos, removePhoto } = usePhotoActions();
  const { retry } = useSyncActions();
  const tryWrite = useReportedWrite();
  const leagueId = records.league.id;
  const photos = records.photos
    .filter((photo) => photo.matchId === matchId && photo.deletedAt === null)
    .sort((first, second) => compareStrings(first.createdAt, second.createdAt));
  const picker = usePhotoPicker(photos.length, (images) => addPhotos(leagueId, matchId, images));
  if (photos.length === 0 && !isEditable) return null;

  return (
    <Section title={t("photos.title")} gap={3}>
      <PhotoGrid
        photos={isLocal ? photos.map((photo) => ({ ...photo, uploadState: undefined })) : photos}
        onRemove={
          isEditable ? (photoId) => tryWrite(() => removePhoto(leagueId, photoId)) : undefined
        }
      />
      {photos.some((photo) => photo.uploadState === "failed") && (
        <Notice
          tone="error"
          message={t("photos.uploadFailed")}
          action={{ label: t("common.retry"), onPress: () => void retry() }}
        />
      )}
      {picker.pickerElement}
      {isEditable && (picker.canAddPhotos || picker.isPicking) && (
        <Button
          variant="secondary"
          icon={Camera}
          label={t("photos.add")}
          isLoading={picker.isPicking}
          onPress={picker.openPicker}
        />
      )}
    </Section>
  );
}
