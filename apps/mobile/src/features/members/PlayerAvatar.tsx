import type { ReactElement } from "react";

import { useMediaUri } from "@/sync";
import { Avatar } from "@/ui/Avatar";

import { usePlayerDirectory } from "./playerDirectory";

export function PlayerAvatar({
  playerId,
  size,
}: {
  playerId: string;
  size?: number;
}): ReactElement {
  const { name, color, avatarUrl } = usePlayerDirectory()(playerId);
  const imageUri = useMediaUri(avatarUrl);
  return <Avatar name={name} color={color} size={size} imageUri={imageUri} />;
}
