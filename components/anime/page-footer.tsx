import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RequestErrorCard } from "@/components/anime/request-error";
import { Button } from "@/components/ui/button";
import { RowsSkeleton } from "@/components/ui/skeleton";
import { SPACING } from "@/constants/theme";
import type { PagedState } from "@/hooks/anime/use-paged-resource";

type PageFooterProps = { pages: PagedState<unknown>; hasRowsAbove?: boolean; skeleton?: ReactNode };

/** The state of the page after the loaded ones. */
export function PageFooter({ pages, hasRowsAbove, skeleton }: PageFooterProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={(hasRowsAbove ?? pages.items.length > 0) && styles.belowRows}>
      {pages.isLoading && (skeleton ?? <RowsSkeleton rowCount={3} />)}
      {pages.failure && <RequestErrorCard failure={pages.failure} onRetry={pages.retryPage} />}
      {pages.hasNextPage && (
        <Button label={t("common.showMore")} variant="secondary" onPress={pages.loadNextPage} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  belowRows: { paddingTop: SPACING.md },
});
