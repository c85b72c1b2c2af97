export const steps = {
  plan: "Ablaufplan",
  step: "Schritt",
  count_one: "{{count}} Schritt",
  count_other: "{{count}} Schritte",
  next: "Als Nächstes:",
  stoppedAt: "Offen ab:",
  allDone: "Alle Schritte erledigt",
  doneOn: "Erledigt am {{date}}",
  add: "Neuer Schritt",
  addFromTemplate: "Aus Vorlage übernehmen",
  edit: "Schritt bearbeiten",
  delete: "Schritt löschen",
  deleted: "Schritt gelöscht",
  empty: {
    title: "Noch keine Schritte",
    message: "Der Ablaufplan zeigt allen, was erledigt ist und was als Nächstes kommt.",
  },
  templates: {
    title: "Ablaufvorlagen",
    template: "Ablaufvorlage",
    explanation:
      "Ein neues Projekt beginnt mit den Schritten seiner Gewerke. Bestehende Projekte behalten ihre eigenen.",
    emptyMessage: "Legen Sie die Schritte an, mit denen ein neues Projekt dieses Gewerks beginnt.",
    save: "Vorlage speichern",
    deletion: {
      title: "Vorlage löschen?",
      message:
        "Neue Projekte erhalten für „{{trade}}“ keine Schritte mehr. Bestehende behalten ihre.",
    },
  },
};
