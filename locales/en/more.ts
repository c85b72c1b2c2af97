export const more = {
  calcdocs: "Quotes and invoices",
  calcdocsHint: "Drafts, open and paid",
  catalog: "Catalogue",
  catalogHint: "Prices and formulas",
  catalogWorkerHint: "Items and formulas",
  timeEvaluation: "Time evaluation",
  timeEvaluationHint: "Hours by person and project",
  dailyReports: "Daily reports",
  dailyReportsHint: "Submitted and missing",
  settings: "Settings",
};
