import { useHeaderHeight } from "expo-router/react-navigation";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ArtHeader } from "@/components/navigation/art-header";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import type { IconName } from "@/components/ui/icon";
import { layoutStyles } from "@/components/ui/layout-styles";
import { Screen } from "@/components/ui/screen";
import { RowsSkeleton } from "@/components/ui/skeleton";
import { StorageError } from "@/components/ui/storage-error";
import { useGoBack } from "@/hooks/use-go-back";

/** Replaces a stack screen and its header actions while its subject is loading, missing or unreadable. */
export function FallbackScreen({ children }: { children: ReactNode }): ReactNode {
  const headerHeight = useHeaderHeight();
  return (
    <Screen>
      <ArtHeader isOpaque />
      <View style={[layoutStyles.fill, { paddingTop: headerHeight }]}>{children}</View>
    </Screen>
  );
}

export function LoadingScreen(): ReactNode {
  return (
    <FallbackScreen>
      <View style={layoutStyles.screenPadding}>
        <RowsSkeleton rowCount={4} />
      </View>
    </FallbackScreen>
  );
}

type NotFoundScreenProps = { icon?: IconName; title?: string; message?: string };

export function NotFoundScreen({
  icon = "search-off",
  title,
  message,
}: NotFoundScreenProps): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <FallbackScreen>
      <EmptyState
        icon={icon}
        title={title ?? t("notFound.title")}
        message={message ?? t("notFound.message")}
      >
        <Button label={t("common.goBack")} onPress={goBack} />
      </EmptyState>
    </FallbackScreen>
  );
}

export function StorageErrorScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <FallbackScreen>
      <StorageError onRetry={onRetry} />
    </FallbackScreen>
  );
}
