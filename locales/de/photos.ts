export const photos = {
  photo: "Foto",
  position: "Foto {{part}} von {{total}}",
  previous: "Vorheriges Foto",
  next: "Nächstes Foto",
  take: "Foto aufnehmen",
  chooseFromLibrary: "Aus der Galerie wählen",
  edit: "Foto bearbeiten",
  drawOnThis: "Einzeichnen",
  allRooms: "Alle Räume",
  noNote: "Keine Notiz",
  retry: "Erneut",
  retryUpload: "Erneut hochladen",
  select: "Auswählen",
  endSelection: "Auswahl beenden",
  selectedCount: "{{count}} ausgewählt",
  added_one: "Foto hinzugefügt",
  added_other: "{{count}} Fotos hinzugefügt",
  notAdded_one: "Ein Foto wurde nicht hinzugefügt. {{reason}}",
  notAdded_other: "{{count}} Fotos wurden nicht hinzugefügt. {{reason}}",
  camera: {
    title: "Kamera",
    torchOn: "Licht einschalten",
    torchOff: "Licht ausschalten",
    saved_one: "1 Foto gespeichert",
    saved_other: "{{count}} Fotos gespeichert",
    noteTitle: "Notiz zum letzten Foto",
    openSettings: "Einstellungen öffnen",
    denied: {
      title: "Kein Zugriff auf die Kamera",
      message:
        "Erlauben Sie Lotwerk in den Einstellungen, die Kamera zu nutzen. Galerie und Skizzen funktionieren auch ohne sie.",
    },
    failed: {
      title: "Die Kamera startet nicht",
      message:
        "Vielleicht nutzt sie gerade eine andere App. Die Galerie funktioniert auch ohne sie.",
    },
  },
  empty: {
    title: "Noch keine Fotos",
    message: "Halten Sie die Baustelle vor, während und nach der Arbeit fest, auch ohne Empfang.",
    closedMessage: "In diesem Projekt wurden keine Fotos aufgenommen.",
  },
  deletion: {
    title_one: "Foto löschen?",
    title_other: "{{count}} Fotos löschen?",
    message_one:
      "Es wird für alle gelöscht, auch in der Bestandsaufnahme. Skizzen darauf bleiben erhalten.",
    message_other:
      "Die Fotos werden für alle gelöscht, auch in der Bestandsaufnahme. Skizzen darauf bleiben erhalten.",
  },
};
