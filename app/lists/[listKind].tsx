import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { AnimeGridScreen } from "@/components/discover/anime-grid-screen";

export default function AnimeListRoute(): ReactNode {
  const { listKind } = useLocalSearchParams<{ listKind: string }>();
  return <AnimeGridScreen listName={listKind} />;
}
