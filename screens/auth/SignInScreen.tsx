import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { z } from "zod";

import { CurrentPasswordField, EmailField, SubmitButton } from "./AuthFields";
import { AuthLayout } from "./AuthLayout";
import { useAuthSubmit } from "./useAuthSubmit";
import { AppText, Button, Notice, Touchable } from "../../components";
import { spacing, TOUCH_TARGET_SIZE } from "../../constants/theme";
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

  const footer = (
    <>
      <Button
        variant="tonal"
        icon="domain"
        label={t("auth.createCompany")}
        onPress={() => navigation.navigate("SignUp")}
      />
      <Button
        variant="text"
        label={t("auth.joinWithCode")}
        onPress={() => navigation.navigate("Join")}
      />
    </>
  );
  return (
    <AuthLayout form={form} title={t("auth.signIn")} footer={footer}>
      {expiredEmail !== null && <Notice tone="warning" message={t("auth.sessionExpired")} />}
      <EmailField />
      <CurrentPasswordField label={t("auth.password")} onSubmitEditing={signIn} />
      <Touchable
        style={styles.link}
        onPress={() => navigation.navigate("ForgotPassword", { email: form.getValues("email") })}
      >
        <AppText variant="small" weight="semibold" color="primary">
          {t("auth.forgotPassword")}
        </AppText>
      </Touchable>
      <SubmitButton label={t("auth.signIn")} isBusy={isSubmitting} onPress={signIn} />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  link: {
    alignSelf: "flex-end",
    justifyContent: "center",
    minHeight: TOUCH_TARGET_SIZE,
    marginVertical: -spacing.md,
  },
});
