import type { ReactElement, ReactNode } from "react";
import type { FieldPath, UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormScreen, Notice } from "../../components";
import { useAppSelector } from "../../hooks/useStore";
import { hasErrorCode } from "../../services/apiErrors";
import { describeError } from "../../services/errorMessages";
import { selectIsOnline } from "../../store/connectionSlice";

interface PasswordFormScreenProps<Values extends { password: string }> {
  form: UseFormReturn<Values, unknown, Values>;
  /** Also the label of the submit button. */
  title: string;
  isDestructive?: boolean;
  onSubmit(values: Values): Promise<boolean | void>;
  onSaved?(): void;
  children: ReactNode;
}

/** A form whose request the server accepts only with the member's current `password`. */
export function PasswordFormScreen<Values extends { password: string }>({
  onSubmit,
  ...props
}: PasswordFormScreenProps<Values>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);

  async function submitValues(values: Values): Promise<boolean | void> {
    try {
      return await onSubmit(values);
    } catch (error) {
      if (!hasErrorCode(error, "wrong_password")) {
        throw error;
      }
      const message = describeError(error);
      props.form.setError("password" as FieldPath<Values>, { message }, { shouldFocus: true });
      return false;
    }
  }

  return (
    <FormScreen
      {...props}
      submitLabel={props.title}
      summary={!isOnline && <Notice icon="cloud-off-outline" message={t("common.onlineOnly")} />}
      onSubmit={submitValues}
    />
  );
}
