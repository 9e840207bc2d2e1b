import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { RequestErrorCard } from "@/components/anime/request-error";
import { CastRow } from "@/components/anime-detail/cast-row";
import { Card } from "@/components/ui/card";
import { MessageCard } from "@/components/ui/message-card";
import { SectionHeader } from "@/components/ui/section-header";
import { RowsSkeleton } from "@/components/ui/skeleton";
import { SPACING } from "@/constants/theme";
import { useCast } from "@/hooks/anime/use-anime-resources";
import type { ResourceState } from "@/hooks/anime/use-resource";
import type { CastMember } from "@/model/anime.model";

const PREVIEW_MEMBER_COUNT = 8;

export function CastSection({ malId }: { malId: number }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const cast = useCast(malId);
  const members = cast.data?.slice(0, PREVIEW_MEMBER_COUNT) ?? [];

  function openFullCast(): void {
    router.navigate({ pathname: "/anime/[malId]/cast", params: { malId } });
  }

  return (
    <View style={styles.section}>
      <SectionHeader
        title={t("detail.cast")}
        onSeeAll={members.length > 0 ? openFullCast : undefined}
      />
      {members.length === 0 ? (
        <CastFallback cast={cast} skeletonRowCount={1} />
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.scroller}
          contentContainerStyle={styles.cards}
        >
          {members.map((member) => (
            <Card key={member.characterId} style={styles.card}>
              <CastRow member={member} />
            </Card>
          ))}
        </ScrollView>
      )}
    </View>
  );
}

type CastFallbackProps = { cast: ResourceState<CastMember[]>; skeletonRowCount: number };

/** The loading, error or empty state of a cast with no member to show. */
export function CastFallback({ cast, skeletonRowCount }: CastFallbackProps): ReactNode {
  const { t } = useTranslation();
  if (cast.data) return <MessageCard icon="face" message={t("detail.cast.empty")} />;
  if (cast.failure) return <RequestErrorCard failure={cast.failure} onRetry={cast.reloadData} />;
  return <RowsSkeleton rowCount={skeletonRowCount} />;
}

const styles = StyleSheet.create({
  section: { paddingBottom: SPACING.md },
  scroller: { marginHorizontal: -SPACING.lg },
  cards: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  card: { width: 272, justifyContent: "center" },
});
