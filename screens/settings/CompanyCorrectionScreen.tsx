import { type ReactElement, useState } from "react";

import { BillingSettingsFormScreen } from "./BillingSettingsFormScreen";
import { CompanyFormScreen } from "./CompanyFormScreen";
import { billingSchema, numberingSchema, termsSchema } from "./companySchemas";
import { NumberingFormScreen } from "./NumberingFormScreen";
import { TermsFormScreen } from "./TermsFormScreen";
import type { CompanyEditorProps } from "./useCompanyEditor";
import { useAppSelector } from "../../hooks/useStore";
import { selectWrites } from "../../store/selectors/queueSelectors";

const FORMS = [
  { schema: billingSchema, Screen: BillingSettingsFormScreen },
  { schema: termsSchema, Screen: TermsFormScreen },
  { schema: numberingSchema, Screen: NumberingFormScreen },
];

/** Shows the one of the company's forms from which a write that was not accepted came. */
export function CompanyCorrectionScreen({ route }: CompanyEditorProps): ReactElement {
  const write = useAppSelector(selectWrites).find(({ id }) => id === route.params?.rejectedWriteId);
  // Saving replaces the write while this screen is still mounted.
  const [fieldName = ""] = useState(Object.keys(write?.request.body ?? {})[0]);
  const form = FORMS.find(({ schema }) => fieldName in schema.shape);
  return form ? <form.Screen route={route} /> : <CompanyFormScreen route={route} />;
}
