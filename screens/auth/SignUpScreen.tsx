import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { AuthLayout } from "./AuthLayout";
import { useAuthSubmit } from "./useAuthSubmit";
import { Button, FormTextField, Notice } from "../../components";
import { MIN_PASSWORD_LENGTH } from "../../constants/limits";
import { useAppDispatch } from "../../hooks/useStore";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import { toLanguage } from "../../locales";
import { authenticateMember } from "../../store/thunks/sessionThunks";
import { newPassword, requiredEmail, requiredText } from "../../utils/validators";

const signUpSchema = z.object({
  companyName: requiredText,
  name: requiredText,
  email: requiredEmail,
  password: newPassword,
});

export function SignUpScreen(): ReactElement {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const form = useValidatedForm(signUpSchema, {
    companyName: "",
    name: "",
    email: "",
    password: "",
  });
  const [signUp, isSubmitting] = useAuthSubmit(
    form,
    (values) => {
      const body = { ...values, language: toLanguage(i18n.language) };
      return dispatch(authenticateMember({ path: "/auth/signup", body }));
    },
    { email_taken: "email", validation_failed: "email" },
  );
  const { control } = form;
  const rootError = form.formState.errors.root?.message;

  return (
    <AuthLayout title={t("auth.createCompany")} onBack={() => navigation.goBack()}>
      <FormTextField
        control={control}
        name="companyName"
        label={t("auth.companyName")}
        kind="name"
      />
      <FormTextField
        control={control}
        name="name"
        label={t("auth.yourName")}
        kind="name"
        autoComplete="name"
      />
      <FormTextField
        control={control}
        name="email"
        label={t("common.email")}
        kind="email"
        autoComplete="email"
      />
      <FormTextField
        control={control}
        name="password"
        label={t("auth.password")}
        hint={t("auth.passwordHint", { limit: MIN_PASSWORD_LENGTH })}
        kind="password"
        autoComplete="new-password"
        onSubmitEditing={signUp}
      />
      {rootError !== undefined && <Notice tone="error" message={rootError} />}
      <Button label={t("auth.signUp")} isBusy={isSubmitting} onPress={signUp} />
    </AuthLayout>
  );
}
