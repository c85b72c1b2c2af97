import { t } from "i18next";
import { z } from "zod";

import { addressFields, requiredSelection, requiredText } from "../../utils/validators";

export const projectSchema = z
  .object({
    name: requiredText,
    contactId: requiredSelection,
    ...addressFields,
    trades: z.array(z.string()),
    start: z.string().nullable(),
    end: z.string().nullable(),
    memberIds: z.array(z.string()),
  })
  .refine(({ start, end }) => !start || !end || start <= end, {
    path: ["end"],
    error: () => t("errors.codes.end_before_start"),
  });

export type ProjectInput = z.input<typeof projectSchema>;

export const EMPTY_PROJECT: Omit<ProjectInput, "countryCode"> = {
  name: "",
  contactId: "",
  address: "",
  postalCode: "",
  city: "",
  trades: [],
  start: null,
  end: null,
  memberIds: [],
};
