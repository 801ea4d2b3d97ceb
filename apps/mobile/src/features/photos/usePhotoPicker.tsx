import { MAX_PHOTOS_PER_MATCH } from "@palmares/core";
import { useMutation } from "@tanstack/react-query";
import Camera from "lucide-react-native/icons/camera";
import CameraOff from "lucide-react-native/icons/camera-off";
import Images from "lucide-react-native/icons/images";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "@/services/context";
import type { PickedImage } from "@/services/types";
import { MenuSheet } from "@/ui/MenuSheet";
import { Notice } from "@/ui/Notice";

const MAX_PHOTO_EDGE_PX = 2048;

export interface PhotoPicker {
  openPicker(): void;
  canAddPhotos: boolean;
  /** True until the picked images are resized and stored. */
  isPicking: boolean;
  /** The source sheet and the notice of a refusal or failure. Render it where the notice belongs. */
  pickerElement: ReactElement;
}

export function usePhotoPicker(
  photoCount: number,
  storeImages: (images: PickedImage[]) => Promise<void>,
): PhotoPicker {
  const { t } = useTranslation();
  const { imagePicker, openSystemSettings } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const maxCount = MAX_PHOTOS_PER_MATCH - photoCount;
  const pick = useMutation({
    async mutationFn(source: "camera" | "library") {
      const options = { source, maxCount, maxEdgePx: MAX_PHOTO_EDGE_PX };
      const result = await imagePicker.pickImages(options);
      if (result.status === "picked") await storeImages(result.images);
      return result.status;
    },
  });

  const pickerElement = (
    <>
      {pick.data === "denied" && pick.variables && (
        <Notice
          icon={CameraOff}
          message={t(`photos.denied.${pick.variables}`)}
          action={{ label: t("common.openSettings"), onPress: () => void openSystemSettings() }}
        />
      )}
      {pick.isError && <Notice tone="error" message={t("photos.pickFailed")} />}
      <MenuSheet
        title={t("photos.add")}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        items={[
          { label: t("photos.camera"), icon: Camera, onPress: () => pick.mutate("camera") },
          { label: t("photos.library"), icon: Images, onPress: () => pick.mutate("library") },
        ]}
      />
    </>
  );
  return {
    openPicker: () => setIsOpen(true),
    canAddPhotos: maxCount > 0 && !pick.isPending,
    isPicking: pick.isPending,
    pickerElement,
  };
}
