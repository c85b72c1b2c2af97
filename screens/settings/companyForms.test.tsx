import { screen } from "@testing-library/react-native";

import { BillingSettingsFormScreen } from "./BillingSettingsFormScreen";
import { CompanyFormScreen } from "./CompanyFormScreen";
import { NumberingFormScreen } from "./NumberingFormScreen";
import { TermsFormScreen } from "./TermsFormScreen";
import { pickLibraryImage } from "../../services/imagePreparation";
import { buildCompany } from "../../test/factories";
import { fillFields, listQueuedRequests, pressButton } from "../../test/interactions";
import { renderScreen } from "../../test/renderScreen";

jest.mock("../../services/imagePreparation", () => ({ pickLibraryImage: jest.fn() }));

const company = buildCompany({
  iban: "DE02120300000000202051",
  hourlyRate: "58.00",
  numberingYear: 2099,
  nextInvoiceNo: 12,
});

function renderForm(Screen, role = "owner") {
  return renderScreen(Screen, { role, records: { companies: [company] } });
}

function listQueuedBodies(phone) {
  return listQueuedRequests(phone).map(({ body }) => body);
}

it.each([
  [{ Town: "Offenbach" }, { city: "Offenbach" }, CompanyFormScreen],
  [{ "VAT rate": "8,1" }, { taxRatePct: "8.10" }, BillingSettingsFormScreen],
  [{ "VAT ID": "de 123 456 788" }, { vatId: "DE123456788" }, BillingSettingsFormScreen],
  [
    { IBAN: "at61 1904 3002 3457 3201" },
    { iban: "AT611904300234573201" },
    BillingSettingsFormScreen,
  ],
  [{ "Hourly rate, net": "62,5" }, { hourlyRate: "62.50" }, TermsFormScreen],
  [{ "Hourly rate, net": "" }, { hourlyRate: null }, TermsFormScreen],
  [{ "Next invoice number": "148" }, { nextInvoiceNo: 148 }, NumberingFormScreen],
])("queues the input %j as %j", async (input, expectedBody, Screen) => {
  const phone = await renderForm(Screen);

  await fillFields(input);
  await pressButton("Save");

  expect(listQueuedBodies(phone)).toEqual([expectedBody]);
});

it.each([
  [{ IBAN: "DE02120300000000202015" }, /IBAN is not valid/, BillingSettingsFormScreen],
  [{ BIC: "BYLADEM" }, /8 or 11/, BillingSettingsFormScreen],
  [{ "VAT ID": "DE1234" }, /such as DE123456789/, BillingSettingsFormScreen],
  [{ "VAT rate": "119" }, /from 0 to 100/, BillingSettingsFormScreen],
  [{ "VAT rate": "" }, /fill this in/, BillingSettingsFormScreen],
  [{ "Payable within": "1,5" }, /whole number/, TermsFormScreen],
  [{ "Invoice prefix": "RE/" }, /letters/, NumberingFormScreen],
  [{ "Next invoice number": "11" }, /at least 12/, NumberingFormScreen],
])("refuses the input %j with %s", async (input, expectedText, Screen) => {
  await renderForm(Screen);

  await fillFields(input);
  await pressButton("Save");

  expect(screen.getByRole("alert")).toHaveTextContent(expectedText);
});

it("queues a picked logo together with its file", async () => {
  jest.mocked(pickLibraryImage).mockResolvedValue({ uri: "file:///cache/logo.png" });
  const phone = await renderForm(CompanyFormScreen);

  await pressButton(/Add logo/);
  await pressButton("Save");

  const [logoRef] = Object.keys(phone.state.fileQueue.uploads);
  expect(listQueuedBodies(phone)).toStrictEqual([{ logoRef }]);
});

it.each([
  ["Becker Ausbau", CompanyFormScreen],
  ["DE02 1203 0000 0000 2020 51", BillingSettingsFormScreen],
  ["58.00 €", TermsFormScreen],
  ["12", NumberingFormScreen],
])("shows the office %s without a way to save", async (expectedText, Screen) => {
  await renderForm(Screen, "office");

  expect(screen.getByText(expectedText)).toBeVisible();
  expect(screen.queryByRole("button", { name: "Save" })).toBeNull();
});
