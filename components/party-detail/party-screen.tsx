import { useHeaderHeight } from "expo-router/react-navigation";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ArtHeader, type ArtHeaderProps } from "@/components/navigation/art-header";
import { AppText } from "@/components/ui/app-text";
import { Backdrop } from "@/components/ui/backdrop";
import { CardFan } from "@/components/ui/card-fan";
import { Poster } from "@/components/ui/poster";
import { Screen, ScreenScrollView } from "@/components/ui/screen";
import { SPACING } from "@/constants/theme";
import { useIsScrolled } from "@/hooks/use-is-scrolled";
import { useIsShortWindow } from "@/hooks/use-is-short-window";
import { getCoverTitle } from "@/model/party-titles";
import type { Invitation } from "@/model/party.model";

/** Below the header, to the bottom of the posters. */
const BACKDROP_HEIGHTS = { regular: 168, short: 108 };

type PartyScreenProps = Pick<ArtHeaderProps, "backButtonKind" | "renderActions"> & {
  party: Invitation;
  overline: string;
  children: ReactNode;
};

/** The layout of every screen about one party: its posters and name over a blurred backdrop. */
export function PartyScreen({
  party,
  overline,
  children,
  ...headerProps
}: PartyScreenProps): ReactNode {
  const headerHeight = useHeaderHeight();
  const backdropHeight = BACKDROP_HEIGHTS[useIsShortWindow() ? "short" : "regular"];
  const { isScrolled, handleScroll } = useIsScrolled();

  return (
    <Screen>
      <ArtHeader title={isScrolled ? party.name : ""} isOpaque={isScrolled} {...headerProps} />
      <ScreenScrollView
        onScroll={handleScroll}
        contentContainerStyle={{ paddingTop: headerHeight }}
      >
        <Backdrop source={getCoverTitle(party)} height={headerHeight + backdropHeight} />
        <CardFan>
          {party.titles.map((title, index) => (
            <Poster key={index} source={title} width="100%" />
          ))}
        </CardFan>
        <View style={styles.heading}>
          <AppText
            variant="overline"
            color={party.isCancelled ? "danger" : "accentText"}
            isCentered
          >
            {overline}
          </AppText>
          <AppText role="heading" variant="heroTitle" isCentered>
            {party.name}
          </AppText>
        </View>
        {children}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs, marginTop: SPACING.xs },
});
