import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { ScannerScreen } from "@/components/scanner/scanner-screen";

export default function ScannerRoute(): ReactNode {
  const { mode } = useLocalSearchParams<{ mode?: string }>();
  return <ScannerScreen expectsReplies={mode === "replies"} />;
}
