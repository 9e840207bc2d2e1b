import { LinearGradient } from "expo-linear-gradient";
import { useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { Art } from "@/components/ui/poster";
import { ProgressControls } from "@/components/watchlist/progress-controls";
import { ProgressSummary } from "@/components/watchlist/progress-summary";
import { SwipeToRemove } from "@/components/watchlist/swipe-to-remove";
import { FIXED_COLORS, SIZES, SPACING } from "@/constants/theme";
import { useOpenAnime } from "@/hooks/anime/use-open-anime";
import { useWatchlistActions } from "@/hooks/watchlist/use-watchlist-actions";
import { useWatchlistState } from "@/hooks/watchlist/use-watchlist-state";
import { getDisplayTitle, getPosterSource } from "@/model/anime";
import type { WatchlistItem } from "@/model/watchlist.model";

const ROW_COLOR = FIXED_COLORS.watchlistRow;

type SavedAnimeRowProps = { malId: number; onEditCount: (item: WatchlistItem) => void };

/** Subscribes to its own item, so a progress change renders one row and not the list. */
export function SavedAnimeRow({ malId, onEditCount }: SavedAnimeRowProps): ReactNode {
  const { t } = useTranslation();
  const item = useWatchlistState((state) => state.itemsById.get(malId));
  const { removeItem } = useWatchlistActions();
  const openAnime = useOpenAnime();
  // The row moves with the pointer, so the end of a swipe can also arrive as a press.
  const isSwipeRef = useRef(false);
  if (!item) return null;

  function openUnlessSwiped(): void {
    if (!isSwipeRef.current) openAnime(malId);
  }

  return (
    <SwipeToRemove
      onSwipeChange={(isSwiping) => (isSwipeRef.current = isSwiping)}
      onRemove={() => removeItem(malId)}
    >
      <View style={styles.row}>
        <AppPressable
          onPress={openUnlessSwiped}
          accessibilityActions={[{ name: "remove", label: t("watchlist.remove") }]}
          onAccessibilityAction={() => removeItem(malId)}
        >
          <Art source={getPosterSource(item.snapshot, "large")} style={styles.art} />
          <LinearGradient
            colors={[ROW_COLOR, `${ROW_COLOR}bf`, `${ROW_COLOR}00`]}
            locations={[0.42, 0.56, 0.8]}
            start={[0, 0]}
            end={[1, 0]}
            style={StyleSheet.absoluteFill}
          />
          <View style={styles.text}>
            <AppText variant="headline" numberOfLines={2}>
              {getDisplayTitle(item.snapshot)}
            </AppText>
            <ProgressSummary item={item} />
          </View>
        </AppPressable>
        <ProgressControls item={item} onEditCount={() => onEditCount(item)} />
      </View>
    </SwipeToRemove>
  );
}

const styles = StyleSheet.create({
  row: { backgroundColor: ROW_COLOR },
  art: { position: "absolute", top: 0, bottom: 0, right: 0, width: "58%" },
  // The bottom padding is the space that `ProgressControls` covers.
  text: {
    width: "56%",
    gap: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SIZES.button,
  },
});
