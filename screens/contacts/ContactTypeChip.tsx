import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StatusChip } from "../../components";
import type { Contact } from "../../types/records";

const TYPE_TONES = { customer: "success", prospect: "warning", supplier: "neutral" } as const;

export function ContactTypeChip({ type }: Pick<Contact, "type">): ReactElement {
  const { t } = useTranslation();
  return <StatusChip label={t(`contacts.types.${type}`)} tone={TYPE_TONES[type]} />;
}
