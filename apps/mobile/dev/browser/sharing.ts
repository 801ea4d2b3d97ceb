import { captureRef } from "react-native-view-shot";

import type { Sharing } from "@/services/types";

function downloadUrl(url: string, fileName: string): void {
  const link = document.createElement("a");
  link.href = url;
  link.download = fileName;
  link.click();
}

const shareTextFile: Sharing["shareTextFile"] = async ({ name, mimeType, content }) => {
  downloadUrl(URL.createObjectURL(new Blob([content], { type: mimeType })), name);
};

/** Downloads whatever a phone would pass to its share sheet. */
export const sharing: Sharing = {
  shareText: (content) => shareTextFile({ name: "message.txt", mimeType: "text/plain", content }),
  shareTextFile,
  async shareView(view, fileName) {
    downloadUrl(await captureRef(view, { format: "png", result: "data-uri" }), fileName);
  },
  copyText: (text) => navigator.clipboard.writeText(text),
};
