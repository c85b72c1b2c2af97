export const more = {
  calcdocs: "Angebote und Rechnungen",
  calcdocsHint: "Entwürfe, offen und bezahlt",
  catalog: "Leistungskatalog",
  catalogHint: "Preise und Formeln",
  catalogWorkerHint: "Positionen und Formeln",
  timeEvaluation: "Zeitauswertung",
  timeEvaluationHint: "Stunden je Person und Projekt",
  dailyReports: "Tagesberichte",
  dailyReportsHint: "Abgegeben und fehlend",
  settings: "Einstellungen",
};
