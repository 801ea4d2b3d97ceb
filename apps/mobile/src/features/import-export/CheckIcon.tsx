import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactElement } from "react";

import { Icon } from "@/ui/Icon";

export function CheckIcon({ isChecked }: { isChecked: boolean }): ReactElement {
  const color = isChecked ? "accentText" : "textMuted";
  return <Icon icon={isChecked ? CircleCheck : Circle} size={26} color={color} />;
}
