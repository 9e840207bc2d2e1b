import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { layoutStyles } from "@/components/ui/layout-styles";
import { RemoteImage } from "@/components/ui/remote-image";
import { AVATAR_COLORS, FIXED_COLORS, RADII } from "@/constants/theme";
import { getInitials, selectByHash } from "@/utils/display-text";

const DIAMETERS = { medium: 36, large: 48 };

type AvatarProps = { name: string; imageUrl?: string | null; size?: keyof typeof DIAMETERS };

export function Avatar({ name, imageUrl = null, size = "medium" }: AvatarProps): ReactNode {
  const diameter = DIAMETERS[size];
  const backgroundColor = selectByHash(AVATAR_COLORS, name);
  return (
    <View
      aria-hidden
      style={[
        layoutStyles.centered,
        styles.avatar,
        { width: diameter, height: diameter, backgroundColor },
      ]}
    >
      <AppText variant="link" allowFontScaling={false} style={styles.initial}>
        {getInitials(name, 1)}
      </AppText>
      <RemoteImage url={imageUrl} />
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { borderRadius: RADII.pill, overflow: "hidden" },
  initial: { color: FIXED_COLORS.onPastel },
});
