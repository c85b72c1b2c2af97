export const crash = {
  title: "Etwas ist schiefgelaufen",
  message: "Lotwerk konnte diese Ansicht nicht anzeigen. Alles Gespeicherte ist sicher.",
  restart: "Zurück zum Start",
  reports: "Absturzberichte",
  reportsHint: "Ohne Namen und Inhalte",
};
