import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { CodeLinkScreen } from "@/components/codes/code-link-screen";

export default function CodeLinkRoute(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  return <CodeLinkScreen key={code} code={code} />;
}
