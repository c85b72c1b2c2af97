export const account = {
  changeName: "Namen ändern",
  confirmWithPassword: "Mit Passwort bestätigen",
  deleteForGood: "Endgültig löschen",
  whatGoes: "Das wird gelöscht",
  localChanges_one: "1 Änderung ist noch nicht auf dem Server und ginge verloren.",
  localChanges_other: "{{count}} Änderungen sind noch nicht auf dem Server und gingen verloren.",
  email: {
    title: "E-Mail-Adresse ändern",
    current: "Aktuelle Adresse",
    new: "Neue E-Mail-Adresse",
    hint: "Damit melden Sie sich künftig an. Bitte auf Tippfehler prüfen.",
    changed: "E-Mail-Adresse geändert",
  },
  password: {
    title: "Passwort ändern",
    current: "Aktuelles Passwort",
    otherDevices: "Hier bleiben Sie angemeldet. Alle Ihre anderen Geräte werden abgemeldet.",
    changed: "Passwort geändert",
  },
  signOut: {
    action: "Abmelden",
    title: "Jetzt abmelden?",
    offline: "Sie können sich erst wieder anmelden, wenn Sie eine Verbindung haben.",
    confirm: "Trotzdem abmelden",
  },
  exports: {
    account: {
      action: "Meine Daten exportieren",
      hint: "Ihre Stunden, Berichte, Nachrichten und Dateien als ZIP",
      fileName: "Lotwerk-Meine-Daten",
    },
    company: {
      action: "Betrieb exportieren",
      hint: "Alle Daten, Fotos und Dokumente als ZIP. Am besten im WLAN.",
      fileName: "Lotwerk-Betrieb",
    },
  },
  privacy: {
    title: "Datenschutz",
    summary: "Auskunft und Export",
    topicsTitle: "So geht Lotwerk mit Daten um",
    topics: {
      storage: {
        title: "Wo sie liegen",
        text: "Auf dem Lotwerk-Server, mit einer Kopie auf diesem Gerät für die Arbeit ohne Netz. Abmelden entfernt die Kopie.",
      },
      visibility: {
        title: "Wer sie sieht",
        text: "Inhaber und Büro sehen alle Arbeiten. Mitarbeiter sehen ihre Projekte und nur die eigenen Stunden und Berichte.",
      },
      location: {
        title: "Kein Tracking",
        text: "Lotwerk liest nie Ihren Standort und enthält weder Werbung noch Nutzungsanalyse.",
      },
      crashReports: {
        title: "Absturzberichte",
        text: "Crashlytics von Google erfährt, wo die App versagt hat und auf welchem Gerätetyp. Das lässt sich in den Einstellungen abschalten.",
      },
    },
  },
  lastOwner: {
    message:
      "Sie sind der einzige Inhaber. Übergeben Sie zuerst den Betrieb oder löschen Sie ihn samt Ihrem Konto.",
    transfer: "Betrieb übergeben",
    transferHint: "Jemanden zum Inhaber machen",
  },
  deleteAccount: {
    action: "Konto löschen",
    erased: "Ihre E-Mail-Adresse, Ihr Passwort und alle Daten auf diesem Gerät.",
    keptTitle: "Das behält der Betrieb",
    kept: "Ihren Namen mit Ihren Stunden, Berichten, Fotos und Nachrichten.",
    question: "Ihr Konto löschen?",
    consequence:
      "Sie verlieren Ihren Zugang zu {{companyName}}. Das lässt sich nicht rückgängig machen.",
    done: "Ihr Konto wurde gelöscht",
  },
  deleteCompany: {
    action: "Betrieb löschen",
    hint: "Mit allen Daten und Konten",
    erased:
      "{{projects}}, {{contacts}} und {{accounts}} mit allen Stunden, Fotos, Angeboten und Rechnungen.",
    projectCount_one: "1 Projekt",
    projectCount_other: "{{count}} Projekte",
    contactCount_one: "1 Kontakt",
    contactCount_other: "{{count}} Kontakte",
    accountCount_one: "1 Konto",
    accountCount_other: "{{count}} Konten",
    retentionTitle: "Zuerst exportieren",
    retention: "Rechnungen und Arbeitszeitnachweise müssen Sie laut Gesetz jahrelang aufbewahren.",
    question: "Betrieb löschen?",
    consequence:
      "Alle Daten von {{companyName}} werden für alle gelöscht. Das lässt sich nicht rückgängig machen.",
    done: "Der Betrieb wurde gelöscht",
  },
};
