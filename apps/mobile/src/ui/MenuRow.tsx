import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";

import { Icon, type LucideIcon } from "./Icon";
import { ListRow } from "./ListRow";

export interface MenuItem {
  label: string;
  icon: LucideIcon;
  onPress(): void;
  description?: string;
  isDestructive?: boolean;
}

export function MenuRow({
  label,
  icon,
  onPress,
  description,
  isDestructive = false,
}: MenuItem): ReactElement {
  return (
    <ListRow
      title={label}
      subtitle={description}
      titleColor={isDestructive ? "negative" : "text"}
      leading={<Icon icon={icon} color={isDestructive ? "negative" : "accentText"} />}
      trailing={<Icon icon={ChevronRight} size={18} color="textMuted" />}
      onPress={onPress}
    />
  );
}
