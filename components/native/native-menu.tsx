import { MenuView, type MenuAction } from "@expo/ui/community/menu";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { MenuItem, MenuProps } from "@/hooks/use-services";

export function NativeMenu({ label, items, children }: MenuProps): ReactNode {
  return (
    <MenuView
      actions={items.map(buildMenuAction)}
      onPressAction={({ nativeEvent }) => items[Number(nativeEvent.event)]?.onSelect()}
    >
      <View accessible role="button" aria-label={label}>
        {children}
      </View>
    </MenuView>
  );
}

function buildMenuAction({ label, isChecked, isDestructive }: MenuItem, index: number): MenuAction {
  return {
    id: String(index),
    title: label,
    attributes: { destructive: isDestructive },
    ...(isChecked !== undefined && { state: isChecked ? "on" : "off" }),
  };
}
