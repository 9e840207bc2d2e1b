import type { ReactNode } from "react";

import { AppText } from "@/components/ui/app-text";
import { Screen, ScreenScrollView } from "@/components/ui/screen";

export function SettingsPage({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Screen>
      <ScreenScrollView>
        <AppText role="heading" variant="screenTitle">
          {title}
        </AppText>
        {children}
      </ScreenScrollView>
    </Screen>
  );
}
