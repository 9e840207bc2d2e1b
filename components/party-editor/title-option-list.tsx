import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AnimeFacts } from "@/components/anime/anime-facts";
import { PageFooter } from "@/components/anime/page-footer";
import { AppText } from "@/components/ui/app-text";
import { Card, GroupedCell } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { Poster } from "@/components/ui/poster";
import { ScreenList } from "@/components/ui/screen-list";
import { SectionHeader } from "@/components/ui/section-header";
import { SPACING } from "@/constants/theme";
import { useTitleOptions } from "@/hooks/party-editor/use-title-options";
import { createPartyTitle, createTypedTitle, includesTitle } from "@/model/party-titles";
import { PARTY_LIMITS, type PartyTitle } from "@/model/party.model";
import { validateText } from "@/model/text";

export type TitleSelection = { titles: PartyTitle[]; onToggle: (title: PartyTitle) => void };

export function TitleOptionList({
  text,
  ...selection
}: TitleSelection & { text: string }): ReactNode {
  const { t } = useTranslation();
  const { options, searchResults } = useTitleOptions(text);
  const typedTitle = createTypedTitle(text);
  const hasText = typedTitle.title !== "";

  if (!hasText && options.length === 0) {
    return (
      <EmptyState
        icon="search"
        title={t("picker.empty.title")}
        message={t("picker.empty.message")}
      />
    );
  }

  return (
    <ScreenList
      data={options}
      keyExtractor={({ malId }) => String(malId)}
      ListHeaderComponent={
        hasText ? (
          <TypedTitleOption title={typedTitle} {...selection} />
        ) : (
          <SectionHeader title={t("picker.fromWatchlist")} />
        )
      }
      renderItem={({ item, index }) => (
        <GroupedCell isFirst={index === 0} isLast={index === options.length - 1}>
          <TitleOption
            title={createPartyTitle(item)}
            subtitle={<AnimeFacts score={item.score} facts={[item.year, item.type]} />}
            {...selection}
          />
        </GroupedCell>
      )}
      ListEmptyComponent={
        searchResults?.isEmpty ? (
          <AppText color="textSecondary" isCentered numberOfLines={3}>
            {t("search.noResults.title", { query: typedTitle.title })}
          </AppText>
        ) : null
      }
      ListFooterComponent={
        searchResults && <PageFooter pages={searchResults} hasRowsAbove={options.length > 0} />
      }
      onEndReached={searchResults?.loadNextPage}
    />
  );
}

type TitleOptionProps = TitleSelection & {
  title: PartyTitle;
  label?: string;
  subtitle?: ReactNode;
};

function TypedTitleOption({ title, ...selection }: TitleOptionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.typedOption}>
      {validateText(title.title, PARTY_LIMITS.title) === "tooLong" ? (
        <Notice
          tone="danger"
          icon="error-outline"
          title={t("common.tooLong", { max: PARTY_LIMITS.title.max })}
        />
      ) : (
        <TitleOption
          title={title}
          label={t("picker.addTyped", { text: title.title })}
          subtitle={t("picker.typedHint")}
          {...selection}
        />
      )}
    </Card>
  );
}

function TitleOption({ title, label, subtitle, titles, onToggle }: TitleOptionProps): ReactNode {
  const isSelected = includesTitle(titles, title);
  const isDisabled = !isSelected && titles.length >= PARTY_LIMITS.titleCount.max;
  const isTyped = title.malId === null;
  return (
    <ListRow
      role="checkbox"
      aria-checked={isSelected}
      disabled={isDisabled}
      title={label ?? title.title}
      maxTitleLines={2}
      subtitle={subtitle}
      icon={isTyped ? "edit" : undefined}
      leading={!isTyped && <Poster source={title} />}
      trailing={
        !isDisabled && (
          <Icon
            name={isSelected ? "check-circle" : "add-circle-outline"}
            color={isSelected ? "success" : "accentText"}
          />
        )
      }
      onPress={() => onToggle(title)}
    />
  );
}

const styles = StyleSheet.create({
  typedOption: { marginBottom: SPACING.md },
});
