import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { layoutStyles } from "@/components/ui/layout-styles";
import { Chevron } from "@/components/ui/list-row";
import { Art } from "@/components/ui/poster";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { RSVP_STYLES } from "@/constants/rsvp-styles";
import { FIXED_COLORS, OPACITY, RADII, SPACING, TONES } from "@/constants/theme";
import { useStoredPosters } from "@/hooks/parties/use-missing-posters";
import { usePartyNavigation } from "@/hooks/parties/use-party-navigation";
import { useFormatters } from "@/hooks/use-formatters";
import type { Party } from "@/model/party.model";
import { joinDetails } from "@/utils/display-text";
import { describeRsvpCounts, describeTiming } from "@/utils/party-text";

const MAX_POSTER_COUNT = 4;
const ART_HEIGHT = 130;

export function PartyCard({ party, now }: { party: Party; now: Date }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const { openParty } = usePartyNavigation();
  useStoredPosters(party);
  const startText = `${formatDate(party.startsAt, "weekday")} ${formatTime(party.startsAt)}`;

  return (
    <AppPressable onPress={() => openParty(party.id)} style={styles.container}>
      <Card>
        <View style={styles.artStrip}>
          {party.titles.slice(0, MAX_POSTER_COUNT).map((title, index) => (
            <Art
              key={index}
              source={title}
              style={[layoutStyles.fill, party.isCancelled && styles.cancelledArt]}
            />
          ))}
          <View style={[styles.badge, party.isCancelled && styles.cancelledBadge]}>
            <AppText variant="captionStrong" color="onAccent">
              {describeTiming(t, party, now)}
            </AppText>
          </View>
        </View>
        <View style={styles.body}>
          <View style={layoutStyles.centered}>
            <AppText variant="overline" color="accentText">
              {formatDate(party.startsAt, "month")}
            </AppText>
            <AppText variant="heroTitle">{new Date(party.startsAt).getDate()}</AppText>
          </View>
          <View style={styles.text}>
            <AppText
              variant="headline"
              numberOfLines={2}
              style={party.isCancelled && styles.cancelledName}
            >
              {party.name}
            </AppText>
            <AppText variant="detail" color="textSecondary" numberOfLines={2}>
              {joinDetails([startText, party.locationLabel])}
            </AppText>
            {!party.isCancelled && <ReplySummary party={party} />}
          </View>
          <Chevron />
        </View>
      </Card>
    </AppPressable>
  );
}

export function PartyCardSkeleton(): ReactNode {
  return (
    <Skeleton style={[layoutStyles.stack, layoutStyles.screenPadding]}>
      <SkeletonBlock style={styles.skeleton} />
      <SkeletonBlock style={styles.skeleton} />
    </Skeleton>
  );
}

function ReplySummary({ party }: { party: Party }): ReactNode {
  const { t } = useTranslation();
  if (party.role === "guest") {
    return (
      <AppText variant="captionStrong" color={TONES[RSVP_STYLES[party.myRsvp].tone].text}>
        {t(`rsvp.mine.${party.myRsvp}`)}
      </AppText>
    );
  }
  const isAnyoneGoing = party.guests.some(({ rsvp }) => rsvp === "going");
  return (
    <AppText variant="captionStrong" color={isAnyoneGoing ? "success" : "textSecondary"}>
      {describeRsvpCounts(t, party.guests)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: SPACING.md },
  artStrip: {
    flexDirection: "row",
    gap: SPACING.xxs,
    height: ART_HEIGHT,
    backgroundColor: FIXED_COLORS.watchlistRow,
  },
  cancelledArt: { opacity: OPACITY.disabled },
  badge: {
    position: "absolute",
    top: SPACING.md,
    left: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.pill,
    backgroundColor: FIXED_COLORS.scrim,
  },
  cancelledBadge: { backgroundColor: FIXED_COLORS.destructiveFill },
  cancelledName: { textDecorationLine: "line-through" },
  body: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1, gap: SPACING.xxs },
  skeleton: { height: 216, borderRadius: RADII.card },
});
