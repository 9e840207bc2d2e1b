import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppPressable, type AppPressableProps } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { SIZES, SPACING, type ColorName } from "@/constants/theme";

type ListRowProps = Pick<AppPressableProps, "onPress" | "disabled" | "role" | "aria-checked"> & {
  title: string;
  titleColor?: ColorName;
  maxTitleLines?: number;
  /** A string gets the secondary detail style. */
  subtitle?: ReactNode;
  icon?: IconName;
  leading?: ReactNode;
  /** Part of the row's own press target. */
  trailing?: ReactNode;
  /** A separate control at the end of the row. */
  accessory?: ReactNode;
};

export function ListRow({
  title,
  titleColor,
  maxTitleLines,
  subtitle,
  icon,
  leading,
  trailing,
  accessory,
  ...pressableProps
}: ListRowProps): ReactNode {
  const content = (
    <>
      {icon && <Icon name={icon} color={titleColor ?? "accentText"} />}
      {leading}
      <View style={styles.text}>
        <AppText variant="rowTitle" color={titleColor} numberOfLines={maxTitleLines}>
          {title}
        </AppText>
        {typeof subtitle === "string" ? <RowSubtitle text={subtitle} /> : subtitle}
      </View>
      {trailing}
    </>
  );
  const contentStyle = [styles.content, accessory !== undefined && styles.beforeAccessory];

  return (
    <View style={styles.row}>
      {pressableProps.onPress ? (
        <AppPressable style={contentStyle} {...pressableProps}>
          {content}
        </AppPressable>
      ) : (
        <View accessible style={contentStyle}>
          {content}
        </View>
      )}
      {accessory !== undefined && <View style={styles.accessory}>{accessory}</View>}
    </View>
  );
}

export function Chevron(): ReactNode {
  return <Icon name="chevron-right" color="textSecondary" />;
}

function RowSubtitle({ text }: { text: string }): ReactNode {
  if (text === "") return null;
  return (
    <AppText variant="detail" color="textSecondary">
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: SIZES.row,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  beforeAccessory: { paddingRight: SPACING.xs },
  text: { flex: 1, gap: SPACING.xxs },
  accessory: { paddingRight: SPACING.sm },
});
