import type { User } from "@palmares/api-schema";
import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { createMultipartOptions, unwrapResponse, useApi } from "@/api";
import { useServices } from "@/services/context";
import type { PickedImage } from "@/services/types";
import { Button } from "@/ui/Button";
import { MenuSheet } from "@/ui/MenuSheet";
import { Notice } from "@/ui/Notice";

import { useUserRequest } from "./useUserRequest";
import { useErrorMessage } from "../navigation/useErrorMessage";

const MAX_EDGE_PX = 512;
const UPLOAD_PATH = "avatar-upload.jpg";

export function ProfilePhotoControl({ hasPhoto }: { hasPhoto: boolean }): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const { files, imagePicker, openSystemSettings } = useServices();
  const getErrorMessage = useErrorMessage();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [pickFailure, setPickFailure] = useState<"denied" | "unreadable" | null>(null);

  async function uploadImage(image: PickedImage): Promise<User> {
    await files.importFile(image.uri, UPLOAD_PATH);
    const options = createMultipartOptions(await files.getBlob(UPLOAD_PATH), {});
    return unwrapResponse(api.PUT("/me/avatar", options)).finally(() => files.remove(UPLOAD_PATH));
  }

  const update = useUserRequest((image: PickedImage | null) =>
    image ? uploadImage(image) : unwrapResponse(api.DELETE("/me/avatar")),
  );

  function pickPhoto(source: "camera" | "library"): void {
    setPickFailure(null);
    imagePicker.pickImages({ source, maxCount: 1, maxEdgePx: MAX_EDGE_PX }).then(
      (result) => {
        if (result.status === "denied") setPickFailure("denied");
        if (result.status === "picked" && result.images[0]) update.mutate(result.images[0]);
      },
      () => setPickFailure("unreadable"),
    );
  }

  const errorMessage =
    pickFailure === "unreadable" ? t("errors.invalid_image") : getErrorMessage(update.error);

  return (
    <>
      <Button
        variant="secondary"
        icon={Camera}
        label={t("settings.photo.action")}
        isLoading={update.isPending}
        onPress={() => setIsMenuOpen(true)}
      />
      {pickFailure === "denied" && (
        <Notice
          message={t("settings.photo.denied")}
          action={{ label: t("common.openSettings"), onPress: openSystemSettings }}
        />
      )}
      {errorMessage !== undefined && <Notice tone="error" message={errorMessage} />}
      <MenuSheet
        title={t("settings.photo.action")}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        items={[
          { icon: Camera, label: t("settings.photo.camera"), onPress: () => pickPhoto("camera") },
          { icon: Images, label: t("settings.photo.library"), onPress: () => pickPhoto("library") },
          hasPhoto && {
            icon: Trash,
            label: t("settings.photo.remove"),
            isDestructive: true,
            onPress: () => update.mutate(null),
          },
        ]}
      />
    </>
  );
}
