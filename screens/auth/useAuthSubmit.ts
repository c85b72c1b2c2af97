import type { FieldPath, FieldValues, UseFormReturn } from "react-hook-form";

import { useAction } from "../../hooks/useAction";
import { ApiError } from "../../services/apiErrors";
import { describeError } from "../../services/errorMessages";
import type { ErrorResponse } from "../../types/records";

/**
 * Submits a form to the server. A refusal appears at the field that `fieldsByErrorCode` names,
 * and any other failure as the form's root error.
 */
export function useAuthSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  sendValues: (values: Output) => Promise<unknown>,
  fieldsByErrorCode: Partial<Record<ErrorResponse["code"], FieldPath<Input>>> = {},
): [submitForm: () => void, isSubmitting: boolean] {
  return useAction(() =>
    form.handleSubmit(async (values) => {
      try {
        await sendValues(values);
      } catch (error) {
        const fieldName =
          error instanceof ApiError ? fieldsByErrorCode[error.body.code] : undefined;
        form.setError(fieldName ?? "root", { message: describeError(error) });
      }
    })(),
  );
}
