export const timeEvaluation = {
  title: "Zeitauswertung",
  absenceDayCount_one: "1 Tag abwesend",
  absenceDayCount_other: "{{count}} Tage abwesend",
  dayCount_one: "1 Tag",
  dayCount_other: "{{count}} Tage",
  groupBy: "Stunden anzeigen nach",
  groupings: { entries: "Einträge", person: "Person", project: "Projekt", week: "Woche" },
  hintCount: "{{hintCount}} Arbeitszeithinweise",
  hintOnDate: "{{hint}} am {{date}}",
  otherProjects: "Weitere Projekte",
  truncated: "Ältere Einträge werden nicht angezeigt. Der CSV-Export enthält alle.",
  empty: {
    title: "Keine Stunden in diesem Zeitraum",
    message: "Stunden zählen hier, sobald die Stoppuhr gestoppt ist.",
  },
  period: {
    choose: "Zeitraum wählen",
    current: { week: "Diese Woche", month: "Dieser Monat", year: "Dieses Jahr" },
    previous: { week: "Letzte Woche", month: "Letzter Monat", year: "Letztes Jahr" },
    from: "Von",
    to: "Bis",
    apply: "Stunden anzeigen",
  },
  export: {
    title: "CSV exportieren",
    offline: "Export nur mit Verbindung",
    entries: {
      label: "Alle Einträge",
      description: "Eine Zeile je Eintrag, mit Zeiten, Pause und Notiz",
      fileName: "Arbeitszeiten",
    },
    sums: {
      label: "Summen",
      description: "Stunden nach Woche, Person und Projekt",
      fileName: "Stundensummen",
    },
  },
};
