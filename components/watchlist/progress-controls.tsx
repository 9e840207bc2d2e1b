import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { Chip } from "@/components/ui/chip";
import { GlassSurface } from "@/components/ui/glass-surface";
import { Icon } from "@/components/ui/icon";
import { SIZES, SPACING, type Tone } from "@/constants/theme";
import { useWatchlistActions } from "@/hooks/watchlist/use-watchlist-actions";
import { getDisplayTitle } from "@/model/anime";
import type { WatchlistItem, WatchStatus } from "@/model/watchlist.model";

const STATUS_TONES: Record<WatchStatus, Tone> = {
  plan: "warning",
  watching: "accent",
  watched: "success",
};

/** Lies over the row and not inside its press target, so a screen reader reaches each control. */
export function ProgressControls({
  item,
  onEditCount,
}: {
  item: WatchlistItem;
  onEditCount: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { cycleStatus, incrementWatchedEpisodes } = useWatchlistActions();
  const name = getDisplayTitle(item.snapshot);
  const status = t(`watchlist.filter.${item.status}`);

  return (
    <>
      <View style={styles.statusControls}>
        <AppPressable
          aria-label={t("watchlist.statusLabel", { name, status })}
          onPress={() => cycleStatus(item.malId)}
          style={styles.target}
        >
          <Chip label={status} tone={STATUS_TONES[item.status]} />
        </AppPressable>
        <AppPressable
          aria-label={t("watchlist.setCountLabel", { name })}
          onPress={onEditCount}
          style={styles.target}
        >
          <Icon name="edit" size="small" color="textSecondary" />
        </AppPressable>
      </View>
      {item.status === "watching" && (
        <AppPressable
          aria-label={t("watchlist.incrementLabel", { name })}
          onPress={() => incrementWatchedEpisodes(item.malId)}
          style={styles.incrementButton}
        >
          <GlassSurface style={styles.target}>
            <AppText variant="rowTitle" allowFontScaling={false}>
              {t("watchlist.increment")}
            </AppText>
          </GlassSurface>
        </AppPressable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  statusControls: {
    position: "absolute",
    left: SPACING.lg,
    bottom: SPACING.xs,
    flexDirection: "row",
  },
  incrementButton: { position: "absolute", right: SPACING.md, bottom: SPACING.md },
  target: {
    alignItems: "center",
    justifyContent: "center",
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    borderRadius: SIZES.touchTarget / 2,
  },
});
