import { Button } from "../Button.js";
import { ErrorNotice } from "../Notice.js";
import { Typography } from "../Typography.js";
import { Dialog } from "./Dialog.js";

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  isDestructive,
  isLoading,
  error,
  onConfirm,
  onClose,
  children,
}) {
  const confirmButton = (
    <Button
      grow
      variant={isDestructive ? "danger" : "primary"}
      label={confirmLabel}
      isLoading={isLoading}
      onPress={onConfirm}
    />
  );
  return (
    <Dialog
      title={title}
      confirmButton={confirmButton}
      isBusy={isLoading}
      onClose={onClose}
    >
      {message && <Typography>{message}</Typography>}
      {children}
      <ErrorNotice error={error} />
    </Dialog>
  );
}
