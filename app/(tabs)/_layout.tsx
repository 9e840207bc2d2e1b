import type { ReactNode } from "react";

import { useServices } from "@/hooks/use-services";

export default function TabsLayout(): ReactNode {
  const { controls } = useServices();
  return <controls.TabNavigator />;
}
