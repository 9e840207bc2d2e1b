import { useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { layoutStyles } from "@/components/ui/layout-styles";
import { FIXED_COLORS, SPACING } from "@/constants/theme";

const REMOVAL_DISTANCE = 96;

type SwipeToRemoveProps = {
  onSwipeChange: (isSwiping: boolean) => void;
  onRemove: () => Promise<void>;
  children: ReactNode;
};

export function SwipeToRemove({
  onSwipeChange,
  onRemove,
  children,
}: SwipeToRemoveProps): ReactNode {
  const swipeableRef = useRef<SwipeableMethods>(null);

  async function removeRow(): Promise<void> {
    await onRemove();
    // The row is still there after a failed write, and is otherwise recycled for another item.
    swipeableRef.current?.reset();
    onSwipeChange(false);
  }

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={REMOVAL_DISTANCE}
      renderRightActions={() => <RemovalBackground />}
      onSwipeableOpenStartDrag={() => onSwipeChange(true)}
      onSwipeableClose={() => onSwipeChange(false)}
      onSwipeableOpen={removeRow}
    >
      {children}
    </Swipeable>
  );
}

function RemovalBackground(): ReactNode {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={[layoutStyles.row, styles.background]}>
      <Icon name="delete-outline" color="onAccent" />
      <AppText variant="rowTitle" color="onAccent">
        {t("watchlist.remove")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  background: {
    flex: 1,
    justifyContent: "flex-end",
    paddingRight: SPACING.xl,
    backgroundColor: FIXED_COLORS.destructiveFill,
  },
});
