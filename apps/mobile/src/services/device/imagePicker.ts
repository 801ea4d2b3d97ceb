import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";

import type { ImagePicker, PickedImage } from "../types";

const JPEG_QUALITY = 0.8;

/** Decoding applies the EXIF orientation, and encoding drops all metadata, location included. */
async function convertToJpeg(sourceUri: string, maxEdgePx: number): Promise<PickedImage> {
  const context = ImageManipulator.manipulate(sourceUri);
  let image = await context.renderAsync();
  try {
    if (Math.max(image.width, image.height) > maxEdgePx) {
      const size = image.width >= image.height ? { width: maxEdgePx } : { height: maxEdgePx };
      const originalImage = image;
      image = await context.resize(size).renderAsync();
      originalImage.release();
    }
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return { uri: saved.uri, width: saved.width, height: saved.height };
  } finally {
    image.release();
    context.release();
  }
}

export const imagePicker: ImagePicker = {
  async pickImages({ source, maxCount, maxEdgePx }) {
    // The system's library picker runs outside the app and needs no permission.
    if (source === "camera" && !(await requestCameraPermissionsAsync()).granted) {
      return { status: "denied" };
    }
    const result =
      source === "camera"
        ? await launchCameraAsync()
        : await launchImageLibraryAsync({
            allowsMultipleSelection: maxCount > 1,
            selectionLimit: maxCount,
          });
    if (result.canceled) return { status: "cancelled" };

    // Android's fallback picker ignores `selectionLimit`. Images are converted one at a time
    // because a decoded 48-megapixel photo takes about 200 MB.
    const images: PickedImage[] = [];
    for (const asset of result.assets.slice(0, maxCount)) {
      images.push(await convertToJpeg(asset.uri, maxEdgePx));
    }
    return { status: "picked", images };
  },
};
