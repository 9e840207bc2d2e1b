import { useState } from "react";

import { useSubmission } from "@/hooks/use-submission";

export type TextForm = {
  text: string;
  error: string | undefined;
  isSubmitting: boolean;
  changeText: (text: string) => void;
  submitText: (onSuccess: () => void) => Promise<void>;
};

/** A form with one text value. `saveText` resolves to an error message when it refuses the text. */
export function useTextForm(
  initialText: string,
  saveText: (text: string) => Promise<string | undefined>,
): TextForm {
  const { isSubmitting, submitError, submitOnce } = useSubmission();
  const [text, setText] = useState(initialText);
  const [inputError, setInputError] = useState<string>();

  return {
    text,
    error: inputError ?? submitError,
    isSubmitting,
    changeText(newText) {
      setText(newText);
      setInputError(undefined);
    },
    submitText: (onSuccess) =>
      submitOnce(async () => {
        setInputError(undefined);
        const error = await saveText(text);
        setInputError(error);
        if (error === undefined) onSuccess();
      }),
  };
}
