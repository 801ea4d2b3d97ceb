import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

import type { DocumentPicker } from "../types";

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    // No type filter: providers label exports with their own extension as arbitrary binary data.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: file.size, readBytes: () => file.bytes() };
  },
};
