import type { ComponentProps, ReactElement } from "react";

import { ConfirmDialog } from "@/ui/ConfirmDialog";

import { useLeagueRequest } from "./useLeagueRequest";
import { useErrorMessage } from "../navigation/useErrorMessage";

type DialogContent = Pick<
  ComponentProps<typeof ConfirmDialog>,
  "title" | "message" | "confirmLabel" | "isDestructive" | "children"
>;

interface RequestDialogProps extends DialogContent {
  sendRequest(): Promise<unknown>;
  onClose(): void;
  /** Runs after `onClose`, when the request succeeded. */
  onSuccess?(): void;
  /** Words the failures that this request can explain better than the general text. */
  describeError?(error: Error): string | undefined;
}

/** Confirms and sends an online-only action. Render it only while it is open. */
export function RequestDialog({
  sendRequest,
  onClose,
  onSuccess,
  describeError,
  ...content
}: RequestDialogProps): ReactElement {
  const getErrorMessage = useErrorMessage();
  const { mutate, isPending, error } = useLeagueRequest(sendRequest);

  function finishRequest(): void {
    onClose();
    onSuccess?.();
  }

  return (
    <ConfirmDialog
      isOpen
      {...content}
      isLoading={isPending}
      error={(error && describeError?.(error)) ?? getErrorMessage(error)}
      onConfirm={() => mutate(undefined, { onSuccess: finishRequest })}
      onCancel={onClose}
    />
  );
}
