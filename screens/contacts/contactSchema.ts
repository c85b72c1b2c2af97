import { z } from "zod";

import { CONTACT_TYPES, PHONE_LABELS } from "../../domain/contacts";
import {
  addressFields,
  noteText,
  optionalEmail,
  requiredText,
  shortText,
} from "../../utils/validators";

export const contactSchema = z.object({
  type: z.enum(CONTACT_TYPES),
  name: requiredText,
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
