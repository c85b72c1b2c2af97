/** The fields that several account forms share. Each edits the surrounding form. */
import type { ReactElement } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { type Action, Button, FormTextField, Notice } from "../../components";
import { MIN_PASSWORD_LENGTH } from "../../constants/limits";

interface PasswordFieldProps {
  name?: string;
  label: string;
  onSubmitEditing?(): void;
}

export function OwnNameField(): ReactElement {
  const { t } = useTranslation();
  return <FormTextField name="name" label={t("auth.yourName")} kind="name" autoComplete="name" />;
}

export function EmailField({ onSubmitEditing }: { onSubmitEditing?(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="email"
      label={t("common.email")}
      kind="email"
      autoComplete="email"
      onSubmitEditing={onSubmitEditing}
    />
  );
}

export function CurrentPasswordField(props: PasswordFieldProps): ReactElement {
  return (
    <FormTextField name="password" kind="password" autoComplete="current-password" {...props} />
  );
}

export function NewPasswordField(props: PasswordFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="password"
      hint={t("auth.passwordHint", { limit: MIN_PASSWORD_LENGTH })}
      kind="password"
      autoComplete="new-password"
      {...props}
    />
  );
}

/** Shows a failure that concerns no single field above the button. */
export function SubmitButton(props: Action & { isBusy: boolean }): ReactElement {
  const rootError = useFormState().errors.root?.message;
  return (
    <>
      {rootError !== undefined && <Notice tone="error" message={rootError} />}
      <Button {...props} />
    </>
  );
}
