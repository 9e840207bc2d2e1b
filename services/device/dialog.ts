import { Alert, type AlertButton } from "react-native";

import type { Dialog } from "@/services/services.model";

export function showDialog<ActionId extends string>(
  dialog: Dialog<ActionId>,
): Promise<ActionId | null> {
  return new Promise((resolve) => {
    const actionButtons = dialog.actions.map<AlertButton>((action) => ({
      text: action.label,
      style: action.isDestructive ? "destructive" : "default",
      onPress: () => resolve(action.id),
    }));
    const cancelButton: AlertButton = {
      text: dialog.cancelLabel,
      style: "cancel",
      onPress: () => resolve(null),
    };
    // Android ignores `style` and makes the second-to-last button the dismissive one.
    const buttons = [...actionButtons.slice(0, -1), cancelButton, ...actionButtons.slice(-1)];
    Alert.alert(dialog.title, dialog.message, buttons, {
      cancelable: true,
      onDismiss: () => resolve(null),
    });
  });
}
