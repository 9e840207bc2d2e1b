import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppPressable } from "@/components/ui/app-pressable";
import { GlassSurface } from "@/components/ui/glass-surface";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { layoutStyles } from "@/components/ui/layout-styles";
import { SIZES, SPACING } from "@/constants/theme";
import { useWatchlistToggle } from "@/hooks/watchlist/use-watchlist-actions";
import { getDisplayTitle } from "@/model/anime";
import type { AnimeSnapshot } from "@/model/anime.model";

const BADGE_SIZE = 30;

/** On a "card" or a "poster", the button positions itself in the top right corner of its parent. */
type BookmarkButtonProps = { anime: AnimeSnapshot; placement: "row" | "card" | "poster" };

export function BookmarkButton({ anime, placement }: BookmarkButtonProps): ReactNode {
  const { t } = useTranslation();
  const { isSaved, toggleSaved } = useWatchlistToggle(anime);
  const label = t(isSaved ? "anime.unsave" : "anime.save", { name: getDisplayTitle(anime) });
  const icon = isSaved ? "bookmark" : "bookmark-border";

  if (placement === "poster") {
    return (
      <AppPressable
        aria-label={label}
        onPress={toggleSaved}
        style={[layoutStyles.centered, styles.posterCorner]}
      >
        <GlassSurface style={[layoutStyles.centered, styles.badge]}>
          <Icon name={icon} size="small" color="onAccent" />
        </GlassSurface>
      </AppPressable>
    );
  }
  return (
    <IconButton
      icon={icon}
      label={label}
      variant={placement === "card" ? "overlay" : "plain"}
      color={isSaved ? "accentText" : "textSecondary"}
      onPress={toggleSaved}
      style={placement === "card" && styles.cardCorner}
    />
  );
}

const styles = StyleSheet.create({
  cardCorner: { position: "absolute", top: SPACING.md, right: SPACING.md },
  posterCorner: {
    position: "absolute",
    top: 0,
    right: 0,
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
  },
  badge: { width: BADGE_SIZE, height: BADGE_SIZE, borderRadius: BADGE_SIZE / 2 },
});
