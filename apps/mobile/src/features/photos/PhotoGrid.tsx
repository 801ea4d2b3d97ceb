import { Image } from "expo-image";
import ImageIcon from "lucide-react-native/icons/image";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useMediaUri } from "@/sync";
import { createThemedStyles, getSpace, RADIUS } from "@/theme";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Layout";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

import { type PhotoItem, PhotoViewer } from "./PhotoViewer";

interface PhotoGridProps {
  photos: readonly PhotoItem[];
  /** Omit it when the user may not remove photos. */
  onRemove?(photoId: string): void;
}

/** Thumbnails that open the full-screen viewer. */
export function PhotoGrid({ photos, onRemove }: PhotoGridProps): ReactElement | null {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  if (photos.length === 0) return null;
  return (
    <Row gap={2} wrap>
      {photos.map((photo, index) => (
        <Thumbnail
          key={photo.id}
          photo={photo}
          label={t("photos.photo", { number: index + 1, total: photos.length })}
          onPress={() => setOpenIndex(index)}
        />
      ))}
      {openIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={openIndex}
          onRemove={onRemove}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </Row>
  );
}

interface ThumbnailProps {
  photo: PhotoItem;
  label: string;
  onPress(): void;
}

function Thumbnail({ photo, label, onPress }: ThumbnailProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const uri = useMediaUri(photo);
  const { uploadState = "done" } = photo;
  const stateText = uploadState === "done" ? null : t(`photos.uploadState.${uploadState}`);
  return (
    <Touchable
      aria-label={stateText === null ? label : `${label}, ${stateText}`}
      onPress={onPress}
      style={styles.thumbnail}
    >
      <Icon icon={ImageIcon} color="textMuted" />
      {uri !== null && <Image source={uri} alt="" style={StyleSheet.absoluteFill} />}
      {stateText !== null && (
        <View style={styles.state}>
          <Text
            variant="caption"
            color={uploadState === "failed" ? "negative" : "textMuted"}
            align="center"
            maxFontSizeMultiplier={1.2}
          >
            {stateText}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  thumbnail: {
    width: "31.4%",
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.accentBackground,
    overflow: "hidden",
  },
  state: {
    position: "absolute",
    right: 0,
    bottom: 0,
    left: 0,
    paddingVertical: getSpace(0.5),
    backgroundColor: colors.surface,
  },
}));
