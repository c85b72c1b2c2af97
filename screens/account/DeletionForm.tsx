import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { PasswordFormScreen } from "./PasswordFormScreen";
import { SectionHeader, showToast, useConfirm } from "../../components";
import { useCompany } from "../../hooks/useSession";
import { useAppDispatch } from "../../hooks/useStore";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import { deleteAccount, deleteCompany } from "../../store/thunks/accountThunks";
import { requiredText } from "../../utils/validators";
import { CurrentPasswordField } from "../auth/AuthFields";

const DELETION_THUNKS = { deleteAccount, deleteCompany };
const confirmationSchema = z.object({ password: requiredText });

interface DeletionFormProps {
  operation: keyof typeof DELETION_THUNKS;
  /** Explains the consequences. */
  children: ReactNode;
}

/** Asks for the password and a last confirmation, deletes, and signs out. */
export function DeletionForm({ operation, children }: DeletionFormProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const companyName = useCompany().name;
  const form = useValidatedForm(confirmationSchema, { password: "" });

  async function confirmDeletion(body: z.output<typeof confirmationSchema>): Promise<boolean> {
    const isConfirmed = await confirm({
      title: t(`account.${operation}.question`),
      message: t(`account.${operation}.consequence`, { companyName }),
      confirmLabel: t("account.deleteForGood"),
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(DELETION_THUNKS[operation](body));
    }
    return isConfirmed;
  }

  return (
    <PasswordFormScreen
      isDestructive
      form={form}
      title={t(`account.${operation}.action`)}
      onSubmit={confirmDeletion}
      onSaved={() => showToast(t(`account.${operation}.done`))}
    >
      {children}
      <SectionHeader title={t("account.confirmWithPassword")} />
      <CurrentPasswordField label={t("auth.password")} />
    </PasswordFormScreen>
  );
}
