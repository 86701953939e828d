import { dismissConfirmation, useConfirmation } from "@/lib/confirmation";

import { AppText } from "./AppText";
import { Dialog } from "./Dialog";

export function ConfirmationHost() {
  const confirmation = useConfirmation();
  if (!confirmation) return null;
  const { title, message, confirmLabel, onConfirm } = confirmation;

  function handleConfirm() {
    dismissConfirmation();
    onConfirm();
  }

  return (
    <Dialog
      title={title}
      confirmButton={{ label: confirmLabel, variant: "danger", onPress: handleConfirm }}
      onCancel={dismissConfirmation}
    >
      <AppText color="secondaryText">{message}</AppText>
    </Dialog>
  );
}
