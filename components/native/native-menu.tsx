import { MenuView, type MenuAction, type MenuComponentRef } from "@expo/ui/community/menu";
import { useRef, type ReactNode } from "react";
import { Platform, View } from "react-native";

import { AppPressable } from "@/components/ui/app-pressable";
import type { MenuItem, MenuProps } from "@/hooks/use-services";

export function NativeMenu({ label, items, children }: MenuProps): ReactNode {
  const menuRef = useRef<MenuComponentRef>(null);
  return (
    <MenuView
      ref={menuRef}
      actions={items.map(buildMenuAction)}
      onPressAction={({ nativeEvent }) => items[Number(nativeEvent.event)]?.onSelect()}
    >
      {Platform.OS === "android" ? (
        // `MenuView`'s own trigger has no click action for TalkBack and no press feedback.
        <AppPressable aria-label={label} onPress={() => menuRef.current?.show()}>
          {children}
        </AppPressable>
      ) : (
        <View accessible role="button" aria-label={label}>
          {children}
        </View>
      )}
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
