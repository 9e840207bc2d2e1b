import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import type { ColorName } from "@/constants/theme";
import { useFormatters } from "@/hooks/use-formatters";
import { joinDetails } from "@/utils/display-text";

type AnimeFactsProps = {
  score: number | null;
  facts: (string | number | null | undefined)[];
  variant?: "detail" | "caption";
  color?: ColorName;
  numberOfLines?: number;
};

/** One line such as "★ 9.27 · 2023 · TV". Unknown values are left out. */
export function AnimeFacts({
  score,
  facts,
  variant = "detail",
  color = "textSecondary",
  numberOfLines,
}: AnimeFactsProps): ReactNode {
  const { t } = useTranslation();
  const { formatScore } = useFormatters();
  const scoreText = score === null ? null : formatScore(score);
  const text = joinDetails([scoreText, ...facts]);
  if (text === "") return null;

  return (
    <AppText
      variant={variant}
      color={color}
      numberOfLines={numberOfLines}
      aria-label={joinDetails([
        scoreText && t("anime.spokenScore", { score: scoreText }),
        ...facts,
      ])}
    >
      {scoreText !== null && (
        <AppText variant={variant} color="warning">
          {"★ "}
        </AppText>
      )}
      {text}
    </AppText>
  );
}
