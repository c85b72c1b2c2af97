export const payments = {
  title: "Zahlungen",
  record: "Zahlung erfassen",
  edit: "Zahlung bearbeiten",
  amount: "Betrag",
  amountHint: "Offen sind {{amount}}. Für eine Teilzahlung tragen Sie weniger ein.",
  date: "Eingegangen am",
  stillOpen: "{{amount}} offen",
  overpaid: "{{amount}} überzahlt",
  tooHigh: "Das ist mehr als der offene Betrag von {{amount}}.",
  awaitingCorrection:
    "Diese Zahlungen gehen auf die korrigierte Rechnung über, sobald Sie diese festschreiben.",
  deletion: {
    title: "Zahlung löschen?",
    message: "Die Zahlung über {{amount}} wird von {{number}} entfernt.",
  },
};
