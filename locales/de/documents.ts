export const documents = {
  document: "Dokument",
  upload: "Datei hochladen",
  search: "Dokumente durchsuchen",
  actionsFor: "Aktionen für {{name}}",
  officeOnly: "Nur Büro",
  hideFromWorkers: "Für Mitarbeiter ausblenden",
  showToWorkers: "Für Mitarbeiter freigeben",
  openExternally: "In anderer App öffnen",
  pageCount_one: "1 Seite",
  pageCount_other: "{{count}} Seiten",
  notAdded_one: "Eine Datei wurde nicht hinzugefügt",
  notAdded_other: "{{count}} Dateien wurden nicht hinzugefügt",
  uploadsFailed_one: "Nicht hochgeladen. {{reason}}",
  uploadsFailed_other: "{{count}} Dateien nicht hochgeladen. {{reason}}",
  uploadStatus: {
    pending: "Wartet",
    uploading: "{{percentage}} %",
    uploaded: "Hochgeladen",
    failed: "Fehlgeschlagen",
  },
  audience: {
    title: "Wer darf die Datei sehen?",
    everyone: "Alle im Projekt",
    everyoneHint: "Pläne, Datenblätter und Anleitungen",
    officeHint: "Preise und Verträge, für Mitarbeiter unsichtbar",
  },
  empty: {
    title: "Noch keine Dokumente",
    message: "Legen Sie hier Pläne und Datenblätter ab. Auch die PDFs aus Lotwerk erscheinen hier.",
  },
  awaitingUpload: {
    title: "Noch nicht hochgeladen",
    message: "Die Datei erscheint, sobald das Gerät, von dem sie stammt, Empfang hat.",
  },
  problems: {
    password: {
      title: "Dieses PDF ist geschützt",
      message:
        "Lotwerk zeigt keine PDFs mit Passwort. Öffnen Sie es in einer anderen App und geben Sie es dort ein.",
    },
    corrupt: {
      title: "Die Datei ist beschädigt",
      message:
        "Bitten Sie den Absender um eine neue Kopie, oder versuchen Sie es mit einer anderen App.",
    },
    viewerFailed: {
      title: "Anzeige nicht möglich",
      message:
        "Vielleicht reicht der Arbeitsspeicher dieses Geräts nicht. Die Datei ist unverändert.",
    },
    unsupported: {
      title: "Keine Vorschau",
      message: "Lotwerk zeigt PDFs und Bilder. Andere Dateien öffnen Sie mit einer passenden App.",
    },
  },
  deletion: { title: "Dokument löschen?", message: "„{{name}}“ wird für alle gelöscht." },
};
