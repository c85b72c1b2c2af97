import type { ReactElement, ReactNode } from "react";
import { type FieldValues, FormProvider, type UseFormReturn, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { BottomSheet } from "./BottomSheet";
import { SheetBody } from "./SheetBody";
import { useAction } from "../../hooks/useAction";
import { useDiscardConfirmation } from "../../hooks/useDiscardGuard";
import { Button } from "../basics/Button";

interface FormSheetProps<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  title: string;
  submitLabel?: string;
  /** Further buttons, below the one that submits. */
  footer?: ReactNode;
  /** Return `false` to keep the sheet open. */
  onSubmit(values: Output): Promise<boolean | void> | void;
  onClose(): void;
  children: ReactNode;
}

/** A short form in a sheet, which closes after saving and asks before it discards input. */
export function FormSheet<Input extends FieldValues, Output>({
  form,
  title,
  submitLabel,
  footer,
  onSubmit,
  onClose,
  children,
}: FormSheetProps<Input, Output>): ReactElement {
  const { t } = useTranslation();
  const confirmDiscard = useDiscardConfirmation();
  const { isDirty } = useFormState({ control: form.control });
  const [submitForm] = useAction(() =>
    form.handleSubmit(async (values) => {
      if ((await onSubmit(values)) !== false) {
        onClose();
      }
    })(),
  );
  return (
    <BottomSheet title={title} onClose={isDirty ? (): void => confirmDiscard(onClose) : onClose}>
      <FormProvider {...form}>
        <SheetBody>
          {children}
          <Button label={submitLabel ?? t("common.save")} onPress={submitForm} />
          {footer}
        </SheetBody>
      </FormProvider>
    </BottomSheet>
  );
}
