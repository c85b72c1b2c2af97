import { t } from "i18next";
import { z } from "zod";

import { CONDITIONS } from "../../constants/conditions";
import { noteText, optionalAmount } from "../../utils/validators";

export const entrySchema = z.object({
  nodeId: z.string(),
  condition: z.string().pipe(z.enum(CONDITIONS, { error: () => t("survey.chooseCondition") })),
  notes: noteText,
  photoChoices: z.record(z.string(), z.boolean()),
  estimate: optionalAmount,
});

export type EntryFormValues = z.input<typeof entrySchema>;
