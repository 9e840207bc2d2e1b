import type { ReactNode } from "react";

import { CastScreen } from "@/components/anime-detail/cast-screen";
import { NotFoundScreen } from "@/components/navigation/fallback-screen";
import { useRouteMalId } from "@/hooks/anime/use-route-mal-id";

export default function CastRoute(): ReactNode {
  const malId = useRouteMalId();
  return malId === null ? <NotFoundScreen /> : <CastScreen key={malId} malId={malId} />;
}
