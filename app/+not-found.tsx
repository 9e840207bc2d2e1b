import type { ReactNode } from "react";

import { NotFoundScreen } from "@/components/navigation/fallback-screen";

export default function NotFoundRoute(): ReactNode {
  return <NotFoundScreen />;
}
