export const auth = {
  tagline: "Vom ersten Termin bis zur Schlussrechnung.",
  signIn: "Anmelden",
  signUp: "Betrieb anlegen",
  createCompany: "Neuen Betrieb anlegen",
  companyName: "Name des Betriebs",
  yourName: "Ihr Name",
  password: "Passwort",
  passwordHint: "Mindestens {{limit}} Zeichen",
  sessionExpired: "Bitte melden Sie sich erneut an. Nicht Gesendetes bleibt auf diesem Gerät.",
};
