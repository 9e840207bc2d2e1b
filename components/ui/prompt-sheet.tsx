import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { Sheet } from "@/components/ui/sheet";
import { TextField, type TextFieldProps } from "@/components/ui/text-field";
import { useCloseSheet } from "@/hooks/use-close-sheet";
import { useTextForm } from "@/hooks/use-text-form";

type PromptFormProps = {
  field: TextFieldProps;
  initialText?: string;
  submitLabel?: string;
  /** Resolves to an error message that keeps the sheet open, or to `undefined` to close it. */
  onSubmit: (text: string) => Promise<string | undefined>;
  /** Called after a successful submission, once the sheet is gone. */
  onSubmitted?: (text: string) => void;
};

type PromptSheetProps = PromptFormProps & { title: string; message?: string; onClose: () => void };

/** A sheet that asks for one text value. */
export function PromptSheet({
  title,
  message,
  onClose,
  ...formProps
}: PromptSheetProps): ReactNode {
  return (
    <Sheet title={title} message={message} onClose={onClose}>
      <PromptForm {...formProps} />
    </Sheet>
  );
}

function PromptForm({
  field,
  initialText = "",
  submitLabel,
  onSubmit,
  onSubmitted,
}: PromptFormProps): ReactNode {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const { text, error, changeText, submitText } = useTextForm(initialText, onSubmit);

  function submitForm(): void {
    void submitText(() => closeSheet(() => onSubmitted?.(text)));
  }

  return (
    <>
      <TextField
        isFilled
        autoFocus
        value={text}
        error={error}
        onChangeText={changeText}
        onSubmitEditing={submitForm}
        {...field}
      />
      <ButtonRow>
        <Button label={t("common.cancel")} variant="secondary" onPress={closeSheet} />
        <Button label={submitLabel ?? t("common.save")} onPress={submitForm} />
      </ButtonRow>
    </>
  );
}
