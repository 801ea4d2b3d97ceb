import type { ReactElement, ReactNode } from "react";

import { Button } from "./Button";
import { useUiLabels } from "./labels";
import { Notice } from "./Notice";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  onCancel(): void;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** Why the confirmed action failed. The dialog stays open for another try. */
  error?: string;
  children?: ReactNode;
}

export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  isDestructive = false,
  isLoading,
  error,
  children,
}: ConfirmDialogProps): ReactElement {
  const labels = useUiLabels();
  return (
    <Sheet
      title={title}
      isOpen={isOpen}
      onClose={onCancel}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? "destructive" : "primary"}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button label={cancelLabel ?? labels.cancel} variant="secondary" onPress={onCancel} />
        </>
      }
    >
      <Text color="textMuted">{message}</Text>
      {children}
      {error !== undefined && <Notice tone="error" message={error} />}
    </Sheet>
  );
}
