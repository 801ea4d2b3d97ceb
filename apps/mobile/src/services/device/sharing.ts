import { setStringAsync } from "expo-clipboard";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { captureRef } from "react-native-view-shot";

import type { Sharing } from "../types";

const RESERVED_FILE_NAME_CHARACTERS = /[\\/:*?"<>|%#]/g;

async function shareFile(
  name: string,
  mimeType: string,
  content: string,
  encoding: "utf8" | "base64",
): Promise<void> {
  const file = new File(Paths.cache, name.replace(RESERVED_FILE_NAME_CHARACTERS, "-"));
  file.create({ overwrite: true });
  file.write(content, { encoding });
  await shareAsync(file.uri, { mimeType });
}

export const sharing: Sharing = {
  async shareText(message) {
    // expo-sharing takes only files.
    await Share.share({ message });
  },

  shareTextFile: ({ name, mimeType, content }) => shareFile(name, mimeType, content, "utf8"),

  async shareView(view, fileName) {
    const content = await captureRef(view, { format: "png", result: "base64" });
    await shareFile(fileName, "image/png", content, "base64");
  },

  async copyText(text) {
    await setStringAsync(text);
  },
};
