import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RowGroup } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { ListRow } from "@/components/ui/list-row";
import { ScreenScrollView } from "@/components/ui/screen";
import { SectionHeader } from "@/components/ui/section-header";
import { TextButton } from "@/components/ui/text-button";
import { usePreference } from "@/hooks/use-preference";
import { useStores } from "@/hooks/use-stores";
import { useToasts } from "@/hooks/use-toasts";

export function SearchPrompt({ onSelect }: { onSelect: (text: string) => void }): ReactNode {
  const { t } = useTranslation();
  const { preferences } = useStores();
  const { reportFailure } = useToasts();
  const recentSearches = usePreference("recentSearches");

  function clearRecentSearches(): void {
    reportFailure(preferences.updatePreferences({ recentSearches: [] }));
  }

  if (recentSearches.length === 0) {
    return (
      <EmptyState
        icon="search"
        title={t("search.empty.title")}
        message={t("search.empty.message")}
      />
    );
  }
  return (
    <ScreenScrollView keyboardDismissMode="on-drag">
      <View>
        <SectionHeader
          title={t("search.recent")}
          action={
            <TextButton
              label={t("search.clearRecent")}
              accessibleName={t("search.clearRecentLabel")}
              onPress={clearRecentSearches}
            />
          }
        />
        <RowGroup>
          {recentSearches.map((text) => (
            <ListRow
              key={text}
              icon="history"
              title={text}
              maxTitleLines={1}
              onPress={() => onSelect(text)}
            />
          ))}
        </RowGroup>
      </View>
    </ScreenScrollView>
  );
}
