export const maps = {
  notFound:
    "Prüfen Sie Postleitzahl und Ort von „{{address}}“. Ihre Karten-App findet die Adresse vielleicht trotzdem.",
  unreachable:
    "Die Adresse lässt sich gerade nicht prüfen. Ihre Karten-App kann nach „{{address}}“ suchen.",
  searchAnyway: "Trotzdem suchen",
  coordinates: {
    title: "Genaue Lage der Baustelle",
    explanation:
      "Für Neubau oder Hintereingang: Halten Sie die Stelle in Ihrer Karten-App gedrückt, kopieren Sie die Koordinaten und fügen Sie sie hier ein. Die Navigation führt dann genau dorthin.",
    label: "Koordinaten oder Link",
    example: "Zum Beispiel 50.1109, 8.6821",
    recognized: "Position: {{coordinates}}",
    invalid: "Keine Koordinaten gefunden. Fügen Sie zwei Zahlen ein, etwa 50.1109, 8.6821.",
    remove: "Position entfernen",
  },
};
