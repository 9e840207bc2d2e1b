import { isLiquidGlassAvailable } from "expo-glass-effect";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconButton, type IconCircleVariant } from "@/components/ui/icon-button";
import { useGoBack } from "@/hooks/use-go-back";

export function getHeaderButtonVariant(isOverArt: boolean): IconCircleVariant {
  if (isOverArt) return "overlay";
  // With Liquid Glass, the stack header draws the circle behind each button itself.
  return isLiquidGlassAvailable() ? "plain" : "filled";
}

export type BackButtonKind = "back" | "close";

type BackButtonProps = { kind?: BackButtonKind; isOverArt?: boolean };

export function BackButton({ kind = "back", isOverArt = false }: BackButtonProps): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <IconButton
      icon={kind === "back" ? "arrow-back" : "close"}
      label={t(`common.${kind}`)}
      variant={getHeaderButtonVariant(isOverArt)}
      onPress={goBack}
    />
  );
}
