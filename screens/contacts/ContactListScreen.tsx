import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { ContactTypeChip } from "./ContactTypeChip";
import {
  Avatar,
  BarControls,
  ChipRow,
  EmptyState,
  FloatingButton,
  ListRow,
  NoResults,
  RecordList,
  ScreenLayout,
  SearchField,
  TitleBar,
} from "../../components";
import { formatAddress } from "../../domain/address";
import { CONTACT_TYPES, getEmployerName } from "../../domain/contacts";
import { useSearch } from "../../hooks/useSearch";
import { usePermissions } from "../../hooks/useSession";
import { useAppSelector } from "../../hooks/useStore";
import { selectSortedContacts } from "../../store/selectors/listSelectors";
import type { Contact } from "../../types/records";
import { groupBy } from "../../utils/collections";
import { ImportMenu } from "../imports/ImportMenu";

function getContactTexts(contact: Contact): string[] {
  const phoneNumbers = contact.phones.map((phone) => phone.number.replace(/[^\d+]/g, ""));
  return [contact.name, contact.company, contact.email, formatAddress(contact), ...phoneNumbers];
}

function ContactRow({ contact }: { contact: Contact }): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      title={contact.name}
      subtitle={[getEmployerName(contact), contact.city].filter(Boolean).join(" · ")}
      leading={<Avatar person={contact} />}
      aside={contact.type === "customer" ? undefined : <ContactTypeChip type={contact.type} />}
      onPress={() => navigation.navigate("ContactDetail", { contactId: contact.id })}
    />
  );
}

export function ContactListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canManage } = usePermissions();
  const [query, setQuery] = useState("");
  const [type, setType] = useState<Contact["type"] | null>(null);
  const contacts = useAppSelector(selectSortedContacts);
  const matches = useSearch(contacts, query, getContactTexts);
  const matchesByType = useMemo(() => groupBy(matches, (contact) => contact.type), [matches]);
  const shownContacts = type ? (matchesByType.get(type) ?? []) : matches;
  const openForm = (): void => navigation.navigate("ContactForm", {});

  if (contacts.length === 0) {
    return (
      <ScreenLayout topBar={<TitleBar title={t("common.tabs.Contacts")} />}>
        <EmptyState
          illustration="account-multiple-outline"
          title={t("contacts.empty.title")}
          message={t(canManage ? "contacts.empty.message" : "contacts.empty.workerMessage")}
          action={canManage && { label: t("contacts.add"), icon: "plus", onPress: openForm }}
          secondaryAction={
            canManage && {
              label: t("contacts.import"),
              onPress: () => navigation.navigate("Import", { target: "contacts" }),
            }
          }
        />
      </ScreenLayout>
    );
  }

  const typeOptions = [
    { value: null, label: `${t("common.all")} ${matches.length}` },
    ...CONTACT_TYPES.map((value) => ({
      value,
      label: `${t(`contacts.filters.${value}`)} ${matchesByType.get(value)?.length ?? 0}`,
    })),
  ];
  const topBar = (
    <TitleBar
      title={t("common.tabs.Contacts")}
      actions={canManage && <ImportMenu target="contacts" />}
    >
      <BarControls>
        <SearchField placeholder={t("contacts.search")} value={query} onChange={setQuery} />
        <ChipRow label={t("contacts.type")} options={typeOptions} value={type} onChange={setType} />
      </BarControls>
    </TitleBar>
  );
  return (
    <ScreenLayout topBar={topBar}>
      {shownContacts.length > 0 ? (
        <RecordList
          items={shownContacts}
          renderItem={(contact) => <ContactRow contact={contact} />}
        />
      ) : (
        <NoResults
          onReset={() => {
            setQuery("");
            setType(null);
          }}
        />
      )}
      {canManage && shownContacts.length > 0 && (
        <FloatingButton label={t("contacts.new")} onPress={openForm} />
      )}
    </ScreenLayout>
  );
}
