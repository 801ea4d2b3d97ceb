import Share2 from "lucide-react-native/icons/share-2";
import { type ReactElement, type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useServices } from "@/services/context";
import { getSpace, themeColors, ThemeOverride } from "@/theme";
import { Button } from "@/ui/Button";
import { FontScalingContext } from "@/ui/fontScale";
import { Notice } from "@/ui/Notice";
import { Sheet } from "@/ui/Sheet";

export interface ShareSheetProps {
  isOpen: boolean;
  onClose(): void;
}

interface ShareCardSheetProps extends ShareSheetProps {
  title: string;
  /** The name of the shared file, without its extension. */
  imageName: string;
  /** The card. It is rendered only while the sheet is open, and always in the dark theme. */
  children: ReactNode;
}

// On a narrow phone the card takes the sheet's gutters too.
const IMAGE_WIDTH = 350;
// In code points. A game's name alone can exceed the 255 bytes that a file name may have.
const MAX_IMAGE_NAME_LENGTH = 48;

export function ShareCardSheet({
  title,
  imageName,
  isOpen,
  onClose,
  children,
}: ShareCardSheetProps): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const imageRef = useRef<View>(null);
  const imageSize = { width: Math.min(IMAGE_WIDTH, useWindowDimensions().width) };
  const [status, setStatus] = useState<"idle" | "sharing" | "failed">("idle");

  function shareImage(): void {
    const fileName = `${[...imageName].slice(0, MAX_IMAGE_NAME_LENGTH).join("")}.png`;
    setStatus("sharing");
    sharing.shareView(imageRef, fileName).then(
      () => setStatus("idle"),
      () => setStatus("failed"),
    );
  }

  function closeSheet(): void {
    setStatus("idle");
    onClose();
  }

  return (
    <Sheet
      title={title}
      isOpen={isOpen}
      onClose={closeSheet}
      footer={
        <>
          {status === "failed" && <Notice tone="error" message={t("shareCards.shareFailed")} />}
          <Button
            label={t("shareCards.shareImage")}
            icon={Share2}
            isLoading={status === "sharing"}
            onPress={shareImage}
          />
        </>
      }
    >
      {/* Android cannot capture a view that layout flattening has removed. */}
      <View ref={imageRef} collapsable={false} style={[styles.image, imageSize]}>
        <ThemeOverride value="dark">
          <FontScalingContext value={false}>{children}</FontScalingContext>
        </ThemeOverride>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  image: {
    alignSelf: "center",
    padding: getSpace(3.5),
    backgroundColor: themeColors.dark.background,
  },
});
