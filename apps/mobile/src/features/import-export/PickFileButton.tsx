import FileUp from "lucide-react-native/icons/file-up";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/ui/Button";

import type { FilePicker } from "./useFilePicker";

export function PickFileButton({ picker }: { picker: FilePicker }): ReactElement {
  const { t } = useTranslation();
  const label = t("importExport.pick.action");
  return <Button icon={FileUp} label={label} isLoading={picker.isBusy} onPress={picker.pickFile} />;
}
