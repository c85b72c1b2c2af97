/** What the office should do next in a project, from the first visit to the paid invoice. */
import { type CalcDocSummary, calculateOpenAmount, isEffectiveInvoice } from "./billing/summaries";
import { hasBegun, isProjectClosed } from "./projects";
import type { Project } from "../types/records";

export type NextStepName =
  | "rooms"
  | "measurements"
  | "quote"
  | "draft"
  | "answer"
  | "schedule"
  | "invoice"
  | "payment"
  | "close";

interface NextStep {
  name: NextStepName;
  /** The quote or invoice on which the step is done. */
  calcDocId?: string;
}

interface ProjectContents {
  nodeCount: number;
  measurementCount: number;
  steps: readonly { done: boolean }[];
  summaries: readonly CalcDocSummary[];
}

function findBillingStep({ steps, summaries }: ProjectContents): NextStep | undefined {
  const unpaidInvoice = summaries.find((summary) => Number(calculateOpenAmount(summary)) > 0);
  if (unpaidInvoice) {
    return { name: "payment", calcDocId: unpaidInvoice.id };
  }
  const draft = summaries.find(({ status }) => status === "draft");
  if (draft) {
    return { name: "draft", calcDocId: draft.id };
  }
  if (steps.some((step) => !step.done)) {
    return undefined;
  }
  const isInvoiced = summaries.some(
    (summary) => isEffectiveInvoice(summary) && summary.invoiceType !== "progress",
  );
  if (isInvoiced) {
    return { name: "close" };
  }
  const acceptedQuote = summaries.find(({ quoteDecision }) => quoteDecision === "accepted");
  return steps.length > 0 ? { name: "invoice", calcDocId: acceptedQuote?.id } : undefined;
}

function findPreparationStep(
  { start, memberIds }: Project,
  { nodeCount, measurementCount, summaries }: ProjectContents,
): NextStep | undefined {
  if (summaries.some(({ quoteDecision }) => quoteDecision === "accepted")) {
    return !start || memberIds.length === 0 ? { name: "schedule" } : undefined;
  }
  if (summaries.length > 0) {
    const pendingQuote = summaries.find(
      ({ kind, quoteDecision }) => kind === "quote" && !quoteDecision,
    );
    return pendingQuote && { name: "answer", calcDocId: pendingQuote.id };
  }
  if (measurementCount > 0) {
    return { name: "quote" };
  }
  return { name: nodeCount > 0 ? "measurements" : "rooms" };
}

/** Returns undefined for a closed project, and while only work on site is left to do. */
export function findNextStep(project: Project, contents: ProjectContents): NextStep | undefined {
  if (isProjectClosed(project)) {
    return undefined;
  }
  const billingStep = findBillingStep(contents);
  if (billingStep || hasBegun(project.status)) {
    return billingStep;
  }
  return findPreparationStep(project, contents);
}
