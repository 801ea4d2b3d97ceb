import { StatusBar } from "expo-status-bar";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ImageOff from "lucide-react-native/icons/image-off";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Modal, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { type DevicePhoto, useMediaUri } from "@/sync";
import { GUTTER, ThemeOverride } from "@/theme";
import { ConfirmDialog } from "@/ui/ConfirmDialog";
import { Icon } from "@/ui/Icon";
import { IconButton } from "@/ui/IconButton";
import { Column, Row } from "@/ui/Layout";
import { Screen } from "@/ui/Screen";
import { runAfterSheetCloses } from "@/ui/Sheet";
import { Text } from "@/ui/Text";
import { TopBar } from "@/ui/TopBar";

import { ZoomablePhoto } from "./ZoomablePhoto";

/** `uploadState` is absent when the photo has nowhere to go: in a draft or a local-only league. */
export type PhotoItem = Pick<DevicePhoto, "id" | "localUri" | "storageKey"> &
  Partial<Pick<DevicePhoto, "uploadState">>;

interface PhotoViewerProps {
  photos: readonly PhotoItem[];
  initialIndex: number;
  onRemove?(photoId: string): void;
  onClose(): void;
}

export function PhotoViewer(props: PhotoViewerProps): ReactElement {
  const { photos, initialIndex, onRemove, onClose } = props;
  const { t } = useTranslation();
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  const [isConfirming, setIsConfirming] = useState(false);
  // A sync can remove photos while the viewer is open.
  const index = Math.min(selectedIndex, photos.length - 1);
  const photo = photos[index];
  const uri = useMediaUri(photo);
  const label = t("photos.photo", { number: index + 1, total: photos.length });

  function showAdjacentPhoto(direction: 1 | -1): void {
    if (photos[index + direction]) setSelectedIndex(index + direction);
  }

  function removePhoto(): void {
    setIsConfirming(false);
    runAfterSheetCloses(() => {
      onClose();
      if (photo) onRemove?.(photo.id);
    });
  }

  const header = (
    <TopBar backLabel={t("common.close")} hasBackIcon={false} onBack={onClose}>
      {onRemove && (
        <IconButton icon={Trash} label={t("photos.remove")} onPress={() => setIsConfirming(true)} />
      )}
    </TopBar>
  );
  const footer = (
    <Row justify="space-between">
      <IconButton
        icon={ChevronLeft}
        label={t("photos.previous")}
        isDisabled={index === 0}
        onPress={() => showAdjacentPhoto(-1)}
      />
      <Text variant="label" color="textMuted" align="center" aria-live="polite">
        {label}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={t("photos.next")}
        isDisabled={index === photos.length - 1}
        onPress={() => showAdjacentPhoto(1)}
      />
    </Row>
  );
  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.root}>
        <ThemeOverride value="dark">
          <Screen header={header} footer={footer} isScrollable={false}>
            {uri === null ? (
              <Column gap={3} align="center" justify="center" fill style={styles.unavailable}>
                <Icon icon={ImageOff} size={38} />
                <Text color="textMuted" align="center">
                  {t("photos.unavailable")}
                </Text>
              </Column>
            ) : (
              <ZoomablePhoto key={uri} uri={uri} label={label} onSwipe={showAdjacentPhoto} />
            )}
          </Screen>
          <ConfirmDialog
            isOpen={isConfirming}
            title={t("photos.removeTitle")}
            message={t("photos.removeMessage")}
            confirmLabel={t("photos.remove")}
            isDestructive
            onConfirm={removePhoto}
            onCancel={() => setIsConfirming(false)}
          />
        </ThemeOverride>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  unavailable: { paddingHorizontal: GUTTER },
});
