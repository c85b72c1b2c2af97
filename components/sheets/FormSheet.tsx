import { type ReactElement, type ReactNode, useRef } from "react";
import { type FieldValues, FormProvider, type UseFormReturn, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { type ScrollView, StyleSheet } from "react-native";

import { BottomSheet } from "./BottomSheet";
import { SheetBody } from "./SheetBody";
import { spacing } from "../../constants/theme";
import { useAction } from "../../hooks/useAction";
import { useDiscardConfirmation } from "../../hooks/useDiscardGuard";
import { Button } from "../basics/Button";
import { ErrorScroller } from "../forms/ErrorScroller";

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
  const scrollRef = useRef<ScrollView>(null);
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
        <SheetBody ref={scrollRef}>
          <ErrorScroller scrollRef={scrollRef} style={styles.fields}>
            {children}
          </ErrorScroller>
          <Button label={submitLabel ?? t("common.save")} onPress={submitForm} />
          {footer}
        </SheetBody>
      </FormProvider>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
});
