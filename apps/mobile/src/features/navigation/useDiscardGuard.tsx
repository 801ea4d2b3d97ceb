import { useNavigation } from "expo-router";
import { type NavigationAction, usePreventRemove } from "expo-router/react-navigation";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "@/ui/ConfirmDialog";

interface DiscardGuard {
  /** Render this anywhere in the screen. */
  discardDialog: ReactElement;
  /** Runs `navigate` without asking, after a save. */
  leaveForm(navigate: () => void): void;
}

/** Asks before any navigation (button, swipe or Android's back) removes a form that `isDirty`. */
export function useDiscardGuard(isDirty: boolean, onDiscard?: () => void): DiscardGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [exit, setExit] = useState<{ navigate(): void } | null>(null);

  usePreventRemove(isDirty && exit === null, ({ data }) => setBlockedAction(data.action));

  // The guard is lifted by a render, so the navigation has to follow that render.
  useEffect(() => exit?.navigate(), [exit]);

  function discardForm(): void {
    if (blockedAction === null) return;
    onDiscard?.();
    setBlockedAction(null);
    setExit({ navigate: () => navigation.dispatch(blockedAction) });
  }

  const discardDialog = (
    <ConfirmDialog
      isOpen={blockedAction !== null}
      title={t("common.discard.title")}
      message={t("common.discard.message")}
      confirmLabel={t("common.discard.confirm")}
      cancelLabel={t("common.discard.cancel")}
      isDestructive
      onConfirm={discardForm}
      onCancel={() => setBlockedAction(null)}
    />
  );
  return { discardDialog, leaveForm: (navigate) => setExit({ navigate }) };
}
