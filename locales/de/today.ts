export const today = {
  checkEntry: "Prüfen",
  chooseSite: "Wo arbeiten Sie?",
  hours: "Stunden",
  switchTimer: "Stoppuhr wechseln zu",
  unconfirmedEntry: "Ihre Stoppuhr vom {{date}} lief länger als 14 Stunden.",
  empty: {
    title: "Keine laufende Baustelle",
    officeMessage: "Legen Sie ein Projekt an, um hier Zeiten, Fotos und Material zu erfassen.",
    workerMessage: "Sobald das Büro Sie einem Projekt zuordnet, starten Sie hier Ihre Stoppuhr.",
  },
};
