import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { Line, Svg } from "react-native-svg";

import { AppText } from "@/components/ui/app-text";
import { COLORS, FIXED_COLORS, RADII, SPACING, type ColorName } from "@/constants/theme";
import { ColorSchemeContext } from "@/hooks/use-theme";

const MAX_TICKET_WIDTH = 358;
const MIN_CODE_SIZE = 236;
/** The header, the ticket's text and the button below it. */
const HEIGHT_AROUND_CODE = 330;
const QUIET_ZONE_MODULE_COUNT = 4;
/** The width of the smallest possible code. Larger codes get a wider quiet zone than they need. */
const MIN_MODULE_COUNT = 49;

export type TicketText = {
  overline: string;
  overlineColor?: ColorName;
  title: string;
  subtitle: string;
  caption: string;
};

/** Black on white in both color schemes: scanners fail on an inverted code. */
export function CodeTicket({ link, text }: { link: string; text: TicketText }): ReactNode {
  const { t } = useTranslation();
  const windowSize = useWindowDimensions();
  const width = Math.min(windowSize.width - 2 * SPACING.lg, MAX_TICKET_WIDTH);
  const codeSize = Math.min(width, Math.max(windowSize.height - HEIGHT_AROUND_CODE, MIN_CODE_SIZE));

  return (
    <ColorSchemeContext value="light">
      <View style={[styles.ticket, { width }]}>
        <View style={styles.heading}>
          <AppText variant="overline" color={text.overlineColor ?? "accentText"} isCentered>
            {text.overline}
          </AppText>
          <AppText role="heading" variant="cardTitle" isCentered>
            {text.title}
          </AppText>
          <AppText variant="detail" color="textSecondary" isCentered>
            {text.subtitle}
          </AppText>
        </View>
        <Svg width={width} height={2}>
          <Line
            x1={0}
            y1={1}
            x2={width}
            y2={1}
            stroke={COLORS.dark.textSecondary}
            strokeWidth={1.5}
            strokeDasharray="6 4"
          />
        </Svg>
        <View
          accessible
          role="img"
          aria-label={t("code.imageLabel", { name: text.title })}
          style={styles.code}
        >
          <QRCode
            value={link}
            size={codeSize}
            ecl="L"
            quietZone={(codeSize * QUIET_ZONE_MODULE_COUNT) / MIN_MODULE_COUNT}
            color={FIXED_COLORS.qrModule}
            backgroundColor={FIXED_COLORS.qrBackground}
          />
        </View>
        <AppText variant="detail" color="textSecondary" isCentered style={styles.caption}>
          {text.caption}
        </AppText>
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  ticket: {
    alignSelf: "center",
    borderRadius: RADII.largeCard,
    backgroundColor: FIXED_COLORS.qrBackground,
  },
  code: { alignSelf: "center" },
  heading: { gap: SPACING.xs, padding: SPACING.lg, paddingTop: SPACING.xl },
  caption: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
});
