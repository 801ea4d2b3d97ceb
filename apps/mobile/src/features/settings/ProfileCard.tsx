import type { User } from "@palmares/api-schema";
import { useFocusEffect } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import { type ReactElement, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";

import { unwrapResponse, useApi } from "@/api";
import { useMediaUri } from "@/sync";
import { identityColors } from "@/theme";
import { Avatar } from "@/ui/Avatar";
import { Card } from "@/ui/Card";
import { IconButton } from "@/ui/IconButton";
import { Column, Row } from "@/ui/Layout";
import { Text } from "@/ui/Text";

import { ProfilePhotoControl } from "./ProfilePhotoControl";
import { useUserRequest } from "./useUserRequest";
import { NameSheet } from "../members/NameSheet";
import { useErrorMessage } from "../navigation/useErrorMessage";

export function ProfileCard({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const getErrorMessage = useErrorMessage();
  const imageUri = useMediaUri(user.avatarUrl);
  const [isRenaming, setIsRenaming] = useState(false);
  const rename = useUserRequest((displayName: string) =>
    unwrapResponse(api.PATCH("/me", { body: { displayName } })),
  );
  const { mutate: refreshUser } = useUserRequest<void>(() => unwrapResponse(api.GET("/me")));
  const name = user.displayName ?? "";

  // The pull does not carry the user, whose name or photo may have changed on another device.
  useFocusEffect(useCallback(() => refreshUser(), [refreshUser]));

  function closeSheet(): void {
    setIsRenaming(false);
    rename.reset();
  }

  return (
    <Card isFramed>
      <Row gap={3}>
        <Avatar name={name} color={identityColors[0]} size={56} imageUri={imageUri} />
        <Column fill>
          <Text variant="sheetTitle">{name}</Text>
          <Text variant="caption" color="textMuted">
            {user.authId}
          </Text>
        </Column>
        <IconButton
          icon={Pencil}
          label={t("settings.displayName")}
          onPress={() => setIsRenaming(true)}
        />
      </Row>
      <ProfilePhotoControl hasPhoto={user.avatarUrl !== null} />
      {isRenaming && (
        <NameSheet
          title={t("settings.displayName")}
          initialName={name}
          isLoading={rename.isPending}
          error={getErrorMessage(rename.error)}
          onSubmit={(displayName) => rename.mutate(displayName, { onSuccess: closeSheet })}
          onClose={closeSheet}
        />
      )}
    </Card>
  );
}
