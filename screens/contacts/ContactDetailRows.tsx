import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow, RowGroup, useIsNarrowLayout } from "../../components";
import { formatLocality } from "../../domain/address";
import { buildMailUrl, buildPhoneUrl } from "../../domain/contacts";
import { useOpenLink } from "../../hooks/useOpenLink";
import type { Contact } from "../../types/records";
import { useNavigateToAddress } from "../maps/useNavigateToAddress";

export function ContactDetailRows({ contact }: { contact: Contact }): ReactElement {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const [navigateToAddress] = useNavigateToAddress();
  const address = [contact.address, formatLocality(contact)].filter(Boolean).join("\n");
  // Without the chevron, an e-mail address of common length stays on one line.
  const trailing = useIsNarrowLayout() ? null : undefined;

  return (
    <RowGroup>
      {contact.phones.map(({ label, number }, index) => (
        <ListRow
          key={index}
          icon={label === "fax" ? "fax" : "phone-outline"}
          title={number}
          subtitle={t(`contacts.phoneLabels.${label}`)}
          trailing={trailing}
          onPress={label === "fax" ? undefined : (): void => openLink(buildPhoneUrl(number))}
        />
      ))}
      {contact.email !== "" && (
        <ListRow
          icon="email-outline"
          title={contact.email}
          subtitle={t("common.email")}
          trailing={trailing}
          onPress={() => openLink(buildMailUrl(contact.email))}
        />
      )}
      {address !== "" && (
        <ListRow
          icon="map-marker-outline"
          title={address}
          subtitle={t("common.address.title")}
          trailing={trailing}
          onPress={() => navigateToAddress(contact)}
        />
      )}
      {contact.vatId !== "" && (
        <ListRow
          icon="domain"
          tone="neutral"
          title={contact.vatId}
          subtitle={t("contacts.vatId")}
        />
      )}
      {contact.notes !== "" && (
        <ListRow
          icon="note-text-outline"
          tone="neutral"
          title={t("common.notes")}
          subtitle={contact.notes}
        />
      )}
    </RowGroup>
  );
}
