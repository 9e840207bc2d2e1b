import { Stack, useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";

import {
  BackButton,
  getHeaderButtonVariant,
  type BackButtonKind,
} from "@/components/navigation/header-buttons";
import type { IconCircleVariant } from "@/components/ui/icon-button";
import { useTheme } from "@/hooks/use-theme";

export type ArtHeaderProps = {
  title?: string;
  /** Gives the header a solid background, once content scrolls under it. */
  isOpaque?: boolean;
  backButtonKind?: BackButtonKind;
  renderActions?: (variant: IconCircleVariant) => ReactNode;
};

/** Configures the stack header of a screen whose art extends under it. */
export function ArtHeader({
  title = "",
  isOpaque = false,
  backButtonKind,
  renderActions,
}: ArtHeaderProps): ReactNode {
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  return (
    <>
      <Stack.Screen
        options={{
          title,
          headerTransparent: true,
          headerStyle: { backgroundColor: isOpaque ? colors.background : "transparent" },
          headerTintColor: colors.textPrimary,
          headerLeft: () => <BackButton kind={backButtonKind} isOverArt={!isOpaque} />,
          headerRight: renderActions && (() => renderActions(getHeaderButtonVariant(!isOpaque))),
        }}
      />
      {isFocused && !isOpaque && <StatusBar style="light" />}
    </>
  );
}
