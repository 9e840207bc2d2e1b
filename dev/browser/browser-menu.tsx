import { useState, type ReactNode } from "react";
import { Modal, Pressable, StyleSheet, type GestureResponderEvent } from "react-native";

import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { layoutStyles } from "@/components/ui/layout-styles";
import { ART_SHADOW, SIZES, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import type { MenuItem, MenuProps } from "@/services/services.model";

export function BrowserMenu({ label, items, children }: MenuProps): ReactNode {
  const { colors } = useTheme();
  const [menuTop, setMenuTop] = useState<number | null>(null);

  function openMenu(event: GestureResponderEvent): void {
    const trigger = event.currentTarget.getBoundingClientRect();
    const frame = document.body.getBoundingClientRect();
    const menuHeight = items.length * SIZES.touchTarget + SPACING.lg;
    const fitsBelow = trigger.bottom + menuHeight < frame.bottom;
    setMenuTop(Math.max((fitsBelow ? trigger.bottom : trigger.top - menuHeight) - frame.top, 0));
  }

  function selectItem(item: MenuItem): void {
    setMenuTop(null);
    item.onSelect();
  }

  return (
    <>
      <AppPressable aria-label={label} aria-expanded={menuTop !== null} onPress={openMenu}>
        {children}
      </AppPressable>
      {menuTop !== null && (
        <Modal transparent onRequestClose={() => setMenuTop(null)}>
          <Pressable
            tabIndex={-1}
            style={StyleSheet.absoluteFill}
            onPress={() => setMenuTop(null)}
          />
          <Card role="menu" style={[styles.menu, { top: menuTop, borderColor: colors.separator }]}>
            {items.map((item) => (
              <AppPressable
                key={item.label}
                role="menuitem"
                onPress={() => selectItem(item)}
                style={[layoutStyles.row, styles.item]}
              >
                <AppText
                  color={item.isDestructive ? "danger" : "textPrimary"}
                  style={layoutStyles.fill}
                >
                  {item.label}
                </AppText>
                {item.isChecked && <Icon name="check" color="accentText" />}
              </AppPressable>
            ))}
          </Card>
        </Modal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  menu: {
    position: "absolute",
    right: SPACING.lg,
    width: 220,
    marginTop: SPACING.xs,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    boxShadow: ART_SHADOW,
  },
  item: { height: SIZES.touchTarget, paddingHorizontal: SPACING.lg },
});
