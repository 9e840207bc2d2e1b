import type { ReactNode } from "react";

import { AppText } from "@/components/ui/app-text";
import { useAnnouncement } from "@/hooks/use-announcement";

export function InlineError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  if (message === undefined) return null;
  return (
    <AppText role="alert" variant="caption" color="danger">
      {message}
    </AppText>
  );
}
