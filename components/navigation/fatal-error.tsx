import type { ReactNode } from "react";
import { SafeAreaView } from "react-native-safe-area-context";

import { EmptyState } from "@/components/ui/empty-state";
import { layoutStyles } from "@/components/ui/layout-styles";
import { useTheme } from "@/hooks/use-theme";

type FatalErrorProps = { title: string; message: string; children: ReactNode };

/** An error screen that needs neither the stores nor a navigator. */
export function FatalError(props: FatalErrorProps): ReactNode {
  const { colors } = useTheme();
  return (
    <SafeAreaView
      edges={["top"]}
      style={[layoutStyles.fill, { backgroundColor: colors.background }]}
    >
      <EmptyState icon="error-outline" {...props} />
    </SafeAreaView>
  );
}
