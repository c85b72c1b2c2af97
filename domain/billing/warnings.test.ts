import { listDraftWarnings } from "./warnings";
import { buildDraftOf, buildFreeLine } from "../../test/billingFactories";
import { buildCompany } from "../../test/factories";

const TODAY = "2027-01-12";
const COMPLETE_COMPANY = { address: "Am Hafen 3", iban: "DE89370400440532013000" };

it.each([
  [[], "invoice", { dueDate: TODAY }, {}],
  [["overdue"], "invoice", { dueDate: "2027-01-11" }, {}],
  [["expired"], "quote", { validUntil: "2027-01-11" }, {}],
  [["unpricedLines"], "quote", { lines: [buildFreeLine({ unitPrice: "0.00" })] }, {}],
  [["senderAddress"], "quote", {}, { address: "" }],
  [["iban"], "invoice", {}, { iban: "" }],
  [[], "quote", {}, { iban: "" }],
])("lists %j for the %s", (expected, kind, draftFields, companyFields) => {
  const company = buildCompany({ ...COMPLETE_COMPANY, ...companyFields });

  expect(listDraftWarnings(buildDraftOf(kind, draftFields), company, TODAY)).toEqual(expected);
});
