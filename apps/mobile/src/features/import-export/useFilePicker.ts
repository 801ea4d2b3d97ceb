import {
  checkImportFileSize,
  ImportError,
  type ImportFile,
  MAX_COLUMN_COUNT,
  MAX_IMPORT_FILE_MB,
  readImportFile,
} from "@palmares/core/import-export";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useServices } from "@/services/context";

import { waitForPaint } from "./waitForPaint";

export interface FilePicker {
  pickFile(): void;
  isBusy: boolean;
  errorMessage: string | null;
}

export function useFilePicker(onRead: (file: ImportFile, fileName: string) => void): FilePicker {
  const { t } = useTranslation();
  const { documentPicker } = useServices();
  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      const pickedDocument = await documentPicker.pickDocument();
      if (!pickedDocument) return;
      checkImportFileSize(pickedDocument.sizeBytes);
      const bytes = await pickedDocument.readBytes();
      await waitForPaint();
      onRead(readImportFile(bytes), pickedDocument.name);
    },
  });

  function getErrorMessage(): string | null {
    if (!error) return null;
    if (!(error instanceof ImportError)) return t("importExport.fileErrors.unreadable");
    const values = {
      location: error.location ?? "",
      maxMb: MAX_IMPORT_FILE_MB,
      maxColumns: MAX_COLUMN_COUNT,
    };
    return t(`importExport.fileErrors.${error.code}`, values);
  }

  return { pickFile: () => mutate(), isBusy: isPending, errorMessage: getErrorMessage() };
}
