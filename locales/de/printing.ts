export const printing = {
  customer: "Kunde",
  site: "Baustelle",
  page: "Seite {{page}} von {{total}}",
  imageMissing: "Foto nicht verfügbar",
};
