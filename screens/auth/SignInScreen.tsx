import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { AuthLayout } from "./AuthLayout";
import { useAuthSubmit } from "./useAuthSubmit";
import { Button, FormTextField, Notice } from "../../components";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import { authenticateMember } from "../../store/thunks/sessionThunks";
import { requiredEmail, requiredText } from "../../utils/validators";

const signInSchema = z.object({ email: requiredEmail, password: requiredText });

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const expiredEmail = useAppSelector((state) => state.session.expiredEmail);
  const form = useValidatedForm(signInSchema, { email: expiredEmail ?? "", password: "" });
  const [signIn, isSubmitting] = useAuthSubmit(
    form,
    (body) => dispatch(authenticateMember({ path: "/auth/signin", body })),
    { invalid_credentials: "password" },
  );
  const rootError = form.formState.errors.root?.message;

  return (
    <AuthLayout
      title={t("auth.signIn")}
      footer={
        <Button
          variant="tonal"
          icon="domain"
          label={t("auth.createCompany")}
          onPress={() => navigation.navigate("SignUp")}
        />
      }
    >
      {expiredEmail !== null && <Notice tone="warning" message={t("auth.sessionExpired")} />}
      <FormTextField
        control={form.control}
        name="email"
        label={t("common.email")}
        kind="email"
        autoComplete="email"
      />
      <FormTextField
        control={form.control}
        name="password"
        label={t("auth.password")}
        kind="password"
        autoComplete="current-password"
        onSubmitEditing={signIn}
      />
      {rootError !== undefined && <Notice tone="error" message={rootError} />}
      <Button label={t("auth.signIn")} isBusy={isSubmitting} onPress={signIn} />
    </AuthLayout>
  );
}
