import type { ReactNode } from "react";

import { AnimeDetailScreen } from "@/components/anime-detail/anime-detail-screen";
import { NotFoundScreen } from "@/components/navigation/fallback-screen";
import { useRouteMalId } from "@/hooks/anime/use-route-mal-id";

export default function AnimeDetailRoute(): ReactNode {
  const malId = useRouteMalId();
  return malId === null ? <NotFoundScreen /> : <AnimeDetailScreen key={malId} malId={malId} />;
}
