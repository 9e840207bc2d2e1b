import type { ReactNode } from "react";
import { Modal, ScrollView, StyleSheet, View } from "react-native";
import { createStore, useStore } from "zustand";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { FIXED_COLORS, RADII, SPACING } from "@/constants/theme";
import type { Dialog } from "@/services/services.model";

type OpenDialog = Dialog<string> & { onChoose: (actionId: string | null) => void };

const openDialogStore = createStore<OpenDialog | null>(() => null);

export function showBrowserDialog<ActionId extends string>(
  dialog: Dialog<ActionId>,
): Promise<ActionId | null> {
  return new Promise((resolve) => {
    function onChoose(actionId: string | null): void {
      openDialogStore.setState(null, true);
      resolve(dialog.actions.find(({ id }) => id === actionId)?.id ?? null);
    }
    openDialogStore.setState({ ...dialog, onChoose }, true);
  });
}

export async function shareBrowserMessage(message: string): Promise<void> {
  const actions = [{ id: "copy", label: "Copy message" }];
  const choice = await showBrowserDialog({
    title: "Share",
    message,
    actions,
    cancelLabel: "Close",
  });
  if (choice === "copy") await navigator.clipboard.writeText(message);
}

export async function showSettingsDialog(): Promise<void> {
  const message = "On a phone, this opens Mirukai’s page in the system settings.";
  await showBrowserDialog({ title: "System settings", message, actions: [], cancelLabel: "Close" });
}

export function BrowserDialogHost(): ReactNode {
  const dialog = useStore(openDialogStore);
  if (!dialog) return null;

  return (
    <Modal transparent aria-label={dialog.title} onRequestClose={() => dialog.onChoose(null)}>
      <View style={styles.backdrop}>
        <Card style={styles.dialog}>
          <AppText role="heading" variant="section">
            {dialog.title}
          </AppText>
          <ScrollView style={styles.message}>
            <AppText selectable variant="detail" color="textSecondary">
              {dialog.message}
            </AppText>
          </ScrollView>
          {dialog.actions.map(({ id, label, isDestructive }) => (
            <Button
              key={id}
              label={label}
              variant={isDestructive ? "destructive" : "primary"}
              onPress={() => dialog.onChoose(id)}
            />
          ))}
          <Button
            label={dialog.cancelLabel}
            variant="secondary"
            onPress={() => dialog.onChoose(null)}
          />
        </Card>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    justifyContent: "center",
    padding: SPACING.xxl,
    backgroundColor: FIXED_COLORS.softScrim,
  },
  dialog: { maxHeight: "100%", gap: SPACING.sm, padding: SPACING.xl, borderRadius: RADII.sheet },
  message: { marginBottom: SPACING.sm },
});
