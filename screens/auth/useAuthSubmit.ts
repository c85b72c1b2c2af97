import type { FieldPath, UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useAction } from "../../hooks/useAction";
import { ApiError } from "../../services/apiErrors";
import { describeError } from "../../services/errorMessages";
import type { ErrorResponse } from "../../types/records";

/**
 * Submits a form to the server. A refusal appears at the e-mail field or at the field that
 * `fieldsByErrorCode` names, and any other failure as the form's root error.
 */
export function useAuthSubmit<Input extends { email: string }, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  sendValues: (values: Output) => Promise<unknown>,
  fieldsByErrorCode: Partial<Record<ErrorResponse["code"], FieldPath<Input>>> = {},
): [submitForm: () => void, isSubmitting: boolean] {
  const { t } = useTranslation();
  const emailField = "email" as FieldPath<Input>;
  const fieldNames = { email_taken: emailField, ...fieldsByErrorCode };

  function showFailure(error: unknown): void {
    const refusal = error instanceof ApiError ? error.body : undefined;
    if (refusal?.fields.some(({ field }) => field === emailField)) {
      form.setError(emailField, { message: t("validation.email") });
    } else {
      const fieldName = refusal && fieldNames[refusal.code];
      form.setError(fieldName ?? "root", { message: describeError(error) }, { shouldFocus: true });
    }
  }

  return useAction(() => form.handleSubmit((values) => sendValues(values).catch(showFailure))());
}
