import { BottomSheet, type BottomSheetMethods } from "@expo/ui/community/bottom-sheet";
import { useRef, type ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { layoutStyles } from "@/components/ui/layout-styles";
import { RADII, SPACING } from "@/constants/theme";
import { CloseSheetContext } from "@/hooks/use-close-sheet";
import { useTheme } from "@/hooks/use-theme";

const MAX_HEIGHT_RATIO = 0.8;

type SheetProps = {
  title: string;
  message?: string;
  /** Drawn above the title. */
  illustration?: ReactNode;
  /** Called once the sheet is gone. The parent then unmounts it. */
  onClose: () => void;
  children: ReactNode;
};

/** The platform's bottom sheet, open while it is mounted. Children close it with `useCloseSheet`. */
export function Sheet({ title, message, illustration, onClose, children }: SheetProps): ReactNode {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const sheetRef = useRef<BottomSheetMethods>(null);
  const afterCloseRef = useRef<() => void>(undefined);

  function closeSheet(afterClose?: () => void): void {
    afterCloseRef.current = afterClose;
    sheetRef.current?.close();
  }

  function handleClose(): void {
    onClose();
    afterCloseRef.current?.();
  }

  return (
    <BottomSheet
      ref={sheetRef}
      enablePanDownToClose
      onClose={handleClose}
      backgroundStyle={[styles.background, { backgroundColor: colors.surface }]}
    >
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        style={{ maxHeight: height * MAX_HEIGHT_RATIO }}
        contentContainerStyle={[layoutStyles.column, layoutStyles.stack, styles.content]}
      >
        {illustration}
        <AppText role="heading" variant="cardTitle" isCentered>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="textSecondary" isCentered style={styles.message}>
            {message}
          </AppText>
        )}
        <CloseSheetContext value={closeSheet}>{children}</CloseSheetContext>
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  content: { padding: SPACING.lg, paddingBottom: SPACING.xl },
  message: { marginTop: -SPACING.xs, marginBottom: SPACING.xs },
});
