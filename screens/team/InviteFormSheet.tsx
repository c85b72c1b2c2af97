import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FormSegmentedControl, FormSheet, FormTextField, Notice } from "../../components";
import { ROLES } from "../../domain/members";
import { usePermissions } from "../../hooks/useSession";
import { useServices } from "../../hooks/useStore";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import type { Schemas } from "../../types/records";
import { shortText } from "../../utils/validators";

const inviteSchema = z.object({ role: z.enum(ROLES), label: shortText });

interface InviteFormSheetProps {
  onCreated(invite: Schemas["CreatedInvite"]): void;
  onClose(): void;
}

export function InviteFormSheet({ onCreated, onClose }: InviteFormSheetProps): ReactElement {
  const { t } = useTranslation();
  const { api } = useServices();
  const { canAdminister } = usePermissions();
  const form = useValidatedForm(inviteSchema, { role: "worker", label: "" });
  const { control } = form;
  const role = useWatch({ control, name: "role" });

  async function createInvite(body: Schemas["InviteCreate"]): Promise<void> {
    onCreated(await api.sendRequest({ method: "POST", path: "/invites", body }));
  }

  return (
    <FormSheet
      form={form}
      title={t(canAdminister ? "team.invite.title" : "team.invite.workerTitle")}
      submitLabel={t("team.invite.create")}
      onSubmit={createInvite}
      onClose={onClose}
    >
      {canAdminister && (
        <FormSegmentedControl
          control={control}
          name="role"
          label={t("team.role")}
          options={ROLES.map((value) => ({ value, label: t(`common.roles.${value}`) }))}
        />
      )}
      <Notice icon="shield-account-outline" message={t(`team.roleDescriptions.${role}`)} />
      <FormTextField
        control={control}
        name="label"
        label={t("team.invite.label")}
        hint={t("team.invite.labelHint")}
        kind="name"
      />
    </FormSheet>
  );
}
