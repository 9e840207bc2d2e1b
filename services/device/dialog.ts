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
    Alert.alert(
      dialog.title,
      dialog.message,
      [
        { text: dialog.cancelLabel, style: "cancel", onPress: () => resolve(null) },
        ...actionButtons,
      ],
      { cancelable: true, onDismiss: () => resolve(null) },
    );
  });
}
