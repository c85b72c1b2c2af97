export const validation = {
  checkFields: "Bitte die markierten Felder prüfen.",
  choose: "Bitte auswählen.",
  email: "Das ist keine E-Mail-Adresse.",
  passwordTooShort: "Bitte mindestens {{limit}} Zeichen eingeben.",
  required: "Bitte ausfüllen.",
  tooLong: "Bitte höchstens {{limit}} Zeichen.",
  number: {
    invalid: "Bitte eine Zahl eingeben, etwa 4,25.",
    ambiguous: "Tausender oder Nachkommastellen? Bitte 1234 oder 1,23 schreiben.",
    tooPrecise: "Das sind zu viele Nachkommastellen.",
    tooLarge: "Diese Zahl ist zu groß.",
    negative: "Der Wert darf nicht negativ sein.",
    notPositive: "Der Wert muss größer als 0 sein.",
  },
};
