import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/empty-state";
import type { IconName } from "@/components/ui/icon";
import { MessageCard } from "@/components/ui/message-card";
import { RetryButton } from "@/components/ui/retry-button";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useIsOffline } from "@/hooks/use-is-offline";
import type { RequestFailure } from "@/model/anime.model";

type RequestErrorProps = { failure: RequestFailure; onRetry: () => void };

/** The error of one section, while the rest of the screen works. */
export function RequestErrorCard({ failure, onRetry }: RequestErrorProps): ReactNode {
  const description = useFailureDescription(failure);
  useAnnouncement(description.title);
  return (
    <MessageCard {...description}>
      <RetryButton isInline onPress={onRetry} />
    </MessageCard>
  );
}

/** The error of a screen that has nothing else to show. */
export function RequestErrorState({ failure, onRetry }: RequestErrorProps): ReactNode {
  const description = useFailureDescription(failure);
  return (
    <EmptyState {...description}>
      <RetryButton onPress={onRetry} />
    </EmptyState>
  );
}

function useFailureDescription(failure: RequestFailure): {
  icon: IconName;
  title: string;
  message: string;
} {
  const { t } = useTranslation();
  return useIsOffline()
    ? {
        icon: "cloud-off",
        title: t("request.offline.title"),
        message: t("request.offline.message"),
      }
    : { icon: "error-outline", title: t("common.loadFailed"), message: t(`request.${failure}`) };
}
