import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

type Submission = {
  isSubmitting: boolean;
  /** Set when the latest task rejected. */
  submitError: string | undefined;
  /** Ignores `task` while another one is running, so a double tap submits once. */
  submitOnce: (task: () => Promise<void>) => Promise<void>;
};

/** For forms, which show a failed write inline and keep their input. */
export function useSubmission(): Submission {
  const { t } = useTranslation();
  const isRunningRef = useRef(false);
  const [status, setStatus] = useState<"idle" | "running" | "failed">("idle");

  async function submitOnce(task: () => Promise<void>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setStatus("running");
    try {
      await task();
      setStatus("idle");
    } catch {
      setStatus("failed");
    }
    isRunningRef.current = false;
  }

  return {
    isSubmitting: status === "running",
    submitError: status === "failed" ? t("common.saveFailed") : undefined,
    submitOnce,
  };
}
