import { buildCompanyWrite, formatDocumentNumber, getNumbering } from "./companySettings";
import { buildCompany } from "../test/factories";

const company = buildCompany({ numberingYear: 2026, nextQuoteNo: 90, nextInvoiceNo: 148 });

it.each([
  [2026, 148],
  [2027, 1],
])("in %i continues with invoice number %i", (year, expectedCounter) => {
  expect(getNumbering(company, year).nextInvoiceNo).toBe(expectedCounter);
});

it("does not send a counter that only restarted with the year", () => {
  const write = buildCompanyWrite(company, { nextQuoteNo: 1, nextInvoiceNo: 148 }, 2027);

  expect(write.request.body).toEqual({ nextInvoiceNo: 148 });
});

it("shows a raised counter as one of the current year", () => {
  const write = buildCompanyWrite(company, { nextInvoiceNo: 20 }, 2027);

  expect(write.changes[0].fields).toEqual({
    numberingYear: 2027,
    nextQuoteNo: 1,
    nextInvoiceNo: 20,
  });
});

it("pads the counter of a document number to four digits", () => {
  expect(formatDocumentNumber("RE", 2027, 42)).toBe("RE-2027-0042");
});
