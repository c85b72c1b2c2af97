import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { PasswordFormScreen } from "./PasswordFormScreen";
import { FormTextField, ListRow, Notice, RowGroup, showToast } from "../../components";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import { ApiError, hasErrorCode } from "../../services/apiErrors";
import { describeError } from "../../services/errorMessages";
import { selectAccount } from "../../store/selectors/sessionSelectors";
import { changeEmail } from "../../store/thunks/accountThunks";
import type { Schemas } from "../../types/records";
import { requiredEmail, requiredText } from "../../utils/validators";
import { CurrentPasswordField } from "../auth/AuthFields";

const emailChangeSchema = z.object({ email: requiredEmail, password: requiredText });

function isMalformedEmail(error: unknown): boolean {
  return error instanceof ApiError && error.body.fields.some(({ field }) => field === "email");
}

export function ChangeEmailScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const account = useAppSelector(selectAccount);
  const form = useValidatedForm(emailChangeSchema, { email: "", password: "" });

  async function submitChange(body: Schemas["EmailChange"]): Promise<boolean> {
    try {
      await dispatch(changeEmail(body));
    } catch (error) {
      if (!isMalformedEmail(error) && !hasErrorCode(error, "email_taken")) {
        throw error;
      }
      const message = isMalformedEmail(error) ? t("validation.email") : describeError(error);
      form.setError("email", { message }, { shouldFocus: true });
      return false;
    }
    showToast(t("account.email.changed"));
    return true;
  }

  return (
    <PasswordFormScreen form={form} title={t("account.email.title")} onSubmit={submitChange}>
      <RowGroup>
        <ListRow title={account.email} subtitle={t("account.email.current")} />
      </RowGroup>
      <FormTextField
        name="email"
        label={t("account.email.new")}
        hint={t("account.email.hint")}
        kind="email"
        autoComplete="email"
      />
      <CurrentPasswordField label={t("account.password.current")} />
      <Notice message={t("account.password.otherDevices")} />
    </PasswordFormScreen>
  );
}
