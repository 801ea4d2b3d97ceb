import { randomUUID } from "expo-crypto";
import { File, Paths } from "expo-file-system";

import type { FileStore } from "../types";

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

export const files: FileStore = {
  async importFile(sourceUri, path) {
    const destination = getFile(path);
    createParentDirectory(destination);
    await new File(sourceUri).copy(destination, { overwrite: true });
  },

  async download(url, headers, path) {
    // Android streams into the destination, so a failed download would leave a partial file.
    const temporaryFile = new File(Paths.cache, randomUUID());
    await File.downloadFileAsync(url, temporaryFile, { headers });
    const destination = getFile(path);
    createParentDirectory(destination);
    await temporaryFile.move(destination, { overwrite: true });
  },

  getUri: (path) => getFile(path).uri,

  // Expo's fetch takes a `File` as a form part and rejects React Native's `{ uri, name, type }`.
  getBlob: async (path) => getFile(path),

  remove(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },
};
