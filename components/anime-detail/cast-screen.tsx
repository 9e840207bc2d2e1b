import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CastRow } from "@/components/anime-detail/cast-row";
import { CastFallback } from "@/components/anime-detail/cast-section";
import { GroupedCell } from "@/components/ui/card";
import { Screen } from "@/components/ui/screen";
import { ScreenList } from "@/components/ui/screen-list";
import { useCast } from "@/hooks/anime/use-anime-resources";

export function CastScreen({ malId }: { malId: number }): ReactNode {
  const { t } = useTranslation();
  const cast = useCast(malId);
  const members = cast.data ?? [];

  return (
    <Screen>
      <Stack.Screen options={{ title: t("detail.cast") }} />
      <ScreenList
        data={members}
        keyExtractor={({ characterId }) => String(characterId)}
        renderItem={({ item, index }) => (
          <GroupedCell isFirst={index === 0} isLast={index === members.length - 1}>
            <CastRow member={item} />
          </GroupedCell>
        )}
        ListEmptyComponent={<CastFallback cast={cast} skeletonRowCount={8} />}
      />
    </Screen>
  );
}
