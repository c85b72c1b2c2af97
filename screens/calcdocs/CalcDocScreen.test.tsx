import { screen } from "@testing-library/react-native";

import { CalcDocScreen } from "./CalcDocScreen";
import {
  buildDraftOf,
  buildFinalQuote,
  buildIssuedInvoice,
  buildMeasurement,
  buildPayment,
  buildReplica,
  buildSourcedLines,
  buildTimeEntry,
  PROJECT,
} from "../../test/billingFactories";
import { buildContact } from "../../test/factories";
import { listQueuedRequests, pressButton, pressControl } from "../../test/interactions";
import { renderScreen } from "../../test/renderScreen";

function renderCalcDoc(calcDoc, { calcdocs = [], ...records } = {}) {
  return renderScreen(CalcDocScreen, {
    params: { projectId: PROJECT.id, recordId: calcDoc.id },
    records: buildReplica({ ...records, calcdocs: [calcDoc, ...calcdocs] }),
  });
}

describe("a draft", () => {
  it("adds measurements but not hours by default", async () => {
    const records = { measurements: [buildMeasurement()], timeEntries: [buildTimeEntry()] };
    await renderCalcDoc(buildDraftOf("quote", { lines: [] }), records);

    await pressButton(/Not in this quote yet/);
    await pressButton("Add 1 line");

    expect(screen.getByLabelText("Net €477.75")).toBeOnTheScreen();
  });

  it("from a quote proposes no hours on top of the quoted prices", async () => {
    const draft = buildDraftOf("invoice", { quoteId: buildFinalQuote().id });
    await renderCalcDoc(draft, { timeEntries: [buildTimeEntry()] });

    await pressButton(/1.time entry/);

    expect(screen.getByRole("checkbox")).not.toBeChecked();
  });

  it("offers to update a line whose measurement has changed", async () => {
    const measurement = buildMeasurement();
    const draft = buildDraftOf("quote", {
      lines: buildSourcedLines({ measurements: [measurement] }),
    });
    await renderCalcDoc(draft, { measurements: [{ ...measurement, quantity: "16.000" }] });

    await pressButton("Update");

    expect(screen.getByText("16.000 m² × €32.50")).toBeOnTheScreen();
  });

  it("warns of a due date in the past", async () => {
    await renderCalcDoc(buildDraftOf("invoice", { dueDate: "2020-01-01" }));

    expect(screen.getByText("The due date has passed. Change it to finalise.")).toBeOnTheScreen();
  });

  it("cannot be finalised without a connection", async () => {
    await renderCalcDoc(buildDraftOf("quote"));

    expect(screen.getByRole("button", { name: "Finalise" })).toBeDisabled();
  });

  it("of a final invoice deducts the progress payments", async () => {
    const progressInvoice = buildIssuedInvoice({ invoiceType: "progress" });

    await renderCalcDoc(buildDraftOf("invoice", { invoiceType: "final" }), {
      calcdocs: [progressInvoice],
      payments: [buildPayment(progressInvoice, "19.00")],
    });

    expect(screen.getByLabelText("Balance €100.00")).toBeOnTheScreen();
  });
});

describe("a final document", () => {
  it("queues the customer's answer", async () => {
    const phone = await renderCalcDoc(buildFinalQuote());

    await pressControl("radio", "Accepted");

    expect(listQueuedRequests(phone)[0].body).toEqual({ quoteDecision: "accepted" });
  });

  it("makes a customer of the prospect who accepts", async () => {
    const contacts = [buildContact({ id: PROJECT.contactId, type: "prospect" })];
    const phone = await renderCalcDoc(buildFinalQuote(), { contacts });

    await pressControl("radio", "Accepted");

    expect(listQueuedRequests(phone)[1].body).toEqual({ type: "customer" });
  });

  it("offers no second invoice for a quote", async () => {
    const quote = buildFinalQuote();

    await renderCalcDoc(quote, { calcdocs: [buildIssuedInvoice({ quoteId: quote.id })] });

    expect(screen.getByText("RE-2027-0001")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Create invoice" })).toBeNull();
  });

  it("reopens its closed project", async () => {
    const projects = [{ ...PROJECT, status: "done" }];
    const phone = await renderCalcDoc(buildIssuedInvoice(), { projects });

    await pressButton("Reopen");

    expect(listQueuedRequests(phone)[0].body).toEqual({ status: "active" });
  });

  it("shows the hours of a line by day", async () => {
    const timeEntries = [buildTimeEntry(), buildTimeEntry()];
    await renderCalcDoc(buildIssuedInvoice({ lines: buildSourcedLines({ timeEntries }) }), {
      timeEntries,
    });

    await pressButton(/Labour/);

    expect(screen.getByText("Mon, 11 Jan")).toBeOnTheScreen();
    expect(screen.getByText("1:40 h")).toBeOnTheScreen();
  });
});
