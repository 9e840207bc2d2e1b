import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import type { ComponentProps, ReactNode } from "react";

import { ICON_SIZES, type ColorName } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

export type IconName = ComponentProps<typeof MaterialIcons>["name"];

type IconProps = { name: IconName; size?: keyof typeof ICON_SIZES; color?: ColorName };

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = "medium", color = "textPrimary" }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <MaterialIcons aria-hidden name={name} size={ICON_SIZES[size]} color={colors[color]} />;
}
