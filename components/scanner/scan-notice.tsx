import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { Notice, NoticeActions } from "@/components/ui/notice";
import { TextButton } from "@/components/ui/text-button";
import type { ScanFeedback } from "@/hooks/scanner/use-scanner";
import { useFormatters } from "@/hooks/use-formatters";
import type { UnchangedScan } from "@/model/scan.model";
import { describeNameAndDate } from "@/utils/party-text";
import { describeRejection } from "@/utils/scan-text";

type ScanNoticeProps = { feedback: ScanFeedback; onRetry: (text: string) => void };

export function ScanNotice({ feedback, onRetry }: ScanNoticeProps): ReactNode {
  const { t } = useTranslation();
  if (feedback.kind === "rejected") {
    return <Notice tone="danger" icon="error-outline" {...describeRejection(t, feedback.reason)} />;
  }
  if (feedback.kind === "writeFailed") {
    return (
      <Notice tone="danger" icon="error-outline" title={t("common.saveFailed")}>
        <NoticeActions>
          <TextButton label={t("common.retry")} onPress={() => onRetry(feedback.text)} />
        </NoticeActions>
      </Notice>
    );
  }
  return <UnchangedScanNotice result={feedback} />;
}

export function UnchangedScanNotice({ result }: { result: UnchangedScan }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return (
    <Notice
      tone="accent"
      icon="info-outline"
      title={t(`scan.${result.kind}`)}
      message={describeNameAndDate(formatters, result.party)}
    >
      {result.kind === "alreadyRecorded" && (
        <AppText variant="detail">
          {t(`rsvp.sentence.${result.guest.rsvp}`, { name: result.guest.name })}
        </AppText>
      )}
    </Notice>
  );
}
