import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { BottomSheet } from "./BottomSheet";
import { SheetBody } from "./SheetBody";
import { useAction } from "../../hooks/useAction";
import { useDiscardConfirmation } from "../../hooks/useDiscardGuard";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import { noteText, requiredText } from "../../utils/validators";
import { Button } from "../basics/Button";
import { FormTextField } from "../forms/FormFields";

interface TextPromptSheetProps {
  title: string;
  label: string;
  initialText?: string;
  /** A note has several lines and may be empty; otherwise the text is a required name. */
  isNote?: boolean;
  onSave(text: string): Promise<unknown> | void;
  onClose(): void;
}

/** Asks for one text, such as a new name. */
export function TextPromptSheet({
  title,
  label,
  initialText = "",
  isNote = false,
  onSave,
  onClose,
}: TextPromptSheetProps): ReactElement {
  const { t } = useTranslation();
  const confirmDiscard = useDiscardConfirmation();
  const schema = z.object({ text: isNote ? noteText : requiredText });
  const form = useValidatedForm(schema, { text: initialText });

  async function saveText({ text }: z.output<typeof schema>): Promise<void> {
    await onSave(text);
    onClose();
  }

  const [submitForm] = useAction(() => form.handleSubmit(saveText, () => form.setFocus("text"))());
  const closeSheet = form.formState.isDirty ? (): void => confirmDiscard(onClose) : onClose;

  return (
    <BottomSheet title={title} onClose={closeSheet}>
      <SheetBody>
        <FormTextField
          control={form.control}
          name="text"
          label={label}
          multiline={isNote}
          autoFocus
          onSubmitEditing={isNote ? undefined : submitForm}
        />
        <Button label={t("common.save")} onPress={submitForm} />
      </SheetBody>
    </BottomSheet>
  );
}
