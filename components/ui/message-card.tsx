import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Icon, type IconName } from "@/components/ui/icon";
import { SPACING } from "@/constants/theme";

type MessageCardProps = { icon: IconName; title?: string; message: string; children?: ReactNode };

/** The empty or error state of one section of a screen. */
export function MessageCard({ icon, title, message, children }: MessageCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <Icon name={icon} size="large" color="textSecondary" />
      <View style={styles.text}>
        {title !== undefined && (
          <AppText variant="rowTitle" isCentered>
            {title}
          </AppText>
        )}
        <AppText variant="detail" color="textSecondary" isCentered>
          {message}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: SPACING.md, padding: SPACING.xl },
  text: { alignSelf: "stretch", gap: SPACING.xxs },
});
