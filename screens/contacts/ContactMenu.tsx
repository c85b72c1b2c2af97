import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ActionMenu, useConfirm } from "../../components";
import { useAction } from "../../hooks/useAction";
import { useAppDispatch } from "../../hooks/useStore";
import { deleteRecord } from "../../store/thunks/writeThunks";
import type { Contact } from "../../types/records";

interface ContactMenuProps {
  contact: Contact;
  projectCount: number;
}

export function ContactMenu({ contact, projectCount }: ContactMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { name } = contact;

  const [deleteContact] = useAction(async () => {
    const isConfirmed = await confirm({
      title: t("contacts.deletion.title"),
      message: t("contacts.deletion.message", { name }),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.goBack();
      await dispatch(deleteRecord("contacts", contact));
    }
  });

  function explainBlockedDeletion(): void {
    void confirm({
      title: t("contacts.deletion.blockedTitle"),
      message: t("contacts.deletion.blockedMessage", { name, count: projectCount }),
      confirmLabel: t("common.ok"),
      cancelLabel: null,
    });
  }

  return (
    <ActionMenu
      title={name}
      actions={[
        {
          label: t("contacts.edit"),
          icon: "pencil-outline",
          onPress: () => navigation.navigate("ContactForm", { recordId: contact.id }),
        },
        {
          label: t("contacts.delete"),
          icon: "trash-can-outline",
          isDestructive: true,
          onPress: projectCount > 0 ? explainBlockedDeletion : deleteContact,
        },
      ]}
    />
  );
}
