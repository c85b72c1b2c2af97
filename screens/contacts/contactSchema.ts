import { t } from "i18next";
import { z } from "zod";

import { CONTACT_TYPES, PHONE_LABELS } from "../../domain/contacts";
import { addressFields, noteText, optionalEmail, shortText } from "../../utils/validators";

const contactFields = z.object({
  type: z.enum(CONTACT_TYPES),
  name: shortText,
  company: shortText,
  phones: z
    .array(z.object({ label: z.enum(PHONE_LABELS), number: shortText }))
    .transform((phones) => phones.filter((phone) => phone.number !== "")),
  email: optionalEmail,
  ...addressFields,
  isBusiness: z.boolean(),
  vatId: shortText,
  buyerReference: shortText,
  notes: noteText,
});

/** A business without a contact person goes by its company name. */
export const contactSchema = contactFields
  .refine(({ name, company }) => name !== "" || company !== "", {
    path: ["name"],
    error: () => t("validation.required"),
  })
  .transform((fields) => ({ ...fields, name: fields.name || fields.company }));

export type ContactInput = z.input<typeof contactSchema>;

export const EMPTY_CONTACT: Omit<ContactInput, "countryCode"> = {
  type: "customer",
  name: "",
  company: "",
  phones: [{ label: "mobile", number: "" }],
  email: "",
  address: "",
  postalCode: "",
  city: "",
  isBusiness: false,
  vatId: "",
  buyerReference: "",
  notes: "",
};
