import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton, ListRow, Notice, RowGroup, SectionHeader, useConfirm } from "../../components";
import { toLocalDate } from "../../domain/calendar";
import { useAction } from "../../hooks/useAction";
import { useFormatter } from "../../hooks/useFormatter";
import type { ServerQuery } from "../../hooks/useServerQuery";
import { useServices } from "../../hooks/useStore";
import { describeError } from "../../services/errorMessages";
import type { Schemas } from "../../types/records";

interface InviteRowProps {
  invite: Schemas["InviteRead"];
  onChange(): void;
}

function InviteRow({ invite, onChange }: InviteRowProps): ReactElement {
  const { t } = useTranslation();
  const { api } = useServices();
  const confirm = useConfirm();
  const { formatDate, timeZone } = useFormatter();
  const date = formatDate(toLocalDate(invite.expiresAt, timeZone), "dayMonth");

  const [revokeInvite] = useAction(async () => {
    const isConfirmed = await confirm({
      title: t("team.revoke.title"),
      message: t("team.revoke.message"),
      confirmLabel: t("team.revoke.confirm"),
      isDestructive: true,
    });
    if (isConfirmed) {
      await api.sendRequest({ method: "DELETE", path: `/invites/${invite.id}` }).finally(onChange);
    }
  });

  return (
    <ListRow
      icon="email-fast-outline"
      title={invite.label || t("auth.inviteCode")}
      subtitle={`${t(`common.roles.${invite.role}`)} · ${t("team.invite.validUntil", { date })}`}
      accessory={
        <IconButton
          icon="close-circle-outline"
          color="textSecondary"
          label={t("team.revoke.action")}
          onPress={revokeInvite}
        />
      }
    />
  );
}

interface OpenInvitesProps {
  query: ServerQuery<Schemas["Page_InviteRead_"]>;
}

export function OpenInvites({ query }: OpenInvitesProps): ReactElement | null {
  const { t } = useTranslation();
  const { data, error, reload } = query;
  if (error) {
    const retryAction = { label: t("common.retry"), onPress: reload };
    return <Notice tone="error" message={describeError(error)} action={retryAction} />;
  }
  if (!data) {
    return null;
  }
  if (data.items.length === 0) {
    return <Notice message={t("team.invite.explanation")} />;
  }
  return (
    <>
      <SectionHeader title={t("team.sections.invites")} value={`${data.items.length}`} />
      <RowGroup>
        {data.items.map((invite) => (
          <InviteRow key={invite.id} invite={invite} onChange={reload} />
        ))}
      </RowGroup>
    </>
  );
}
