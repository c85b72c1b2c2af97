export const costs = {
  soFar: "Kosten bisher",
  quoted: "Angeboten, netto",
  noQuote: "Kein Angebot",
  leftOfQuote: "Rest vom Angebot",
  overQuote: "Über dem Angebot",
  exceeded: "{{amount}} über dem Angebot.",
  setHourlyRate: "Eintragen",
  noHourlyRate: "Stunden zählen, sobald in den Einstellungen ein Stundensatz steht.",
  unpriced_one: "{{count}} Position noch ohne Preis.",
  unpriced_other: "{{count}} Positionen noch ohne Preis.",
  categories: { labour: "Lohn", material: "Material", machine: "Maschinen" },
};
