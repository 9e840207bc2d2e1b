import type { ReactNode } from "react";

import { RootErrorBoundary, ScreenErrorBoundary } from "@/components/navigation/error-boundaries";
import { RootStack } from "@/components/navigation/root-stack";
import { StartupGate } from "@/components/navigation/startup-gate";

// `anchor` puts the tabs under a screen that a link opens on a cold start.
export const unstable_settings = { anchor: "(tabs)", screenErrorBoundary: ScreenErrorBoundary };

export const ErrorBoundary = RootErrorBoundary;

export default function RootLayout(): ReactNode {
  return (
    <StartupGate>
      <RootStack />
    </StartupGate>
  );
}
