export const team = {
  title: "Team und Rollen",
  member: "Teammitglied",
  memberCount_one: "Bisher nur Sie",
  memberCount_other: "{{count}} Personen",
  you: "{{name}} (Sie)",
  role: "Rolle",
  offline: "Einladungen und Rollen brauchen eine Verbindung.",
  ownerOnly: "Nur Inhaber können Rollen und Zugänge ändern.",
  lastOwner:
    "Sie sind der einzige Inhaber. Um Ihre Rolle zu ändern, machen Sie zuerst eine andere Person zum Inhaber.",
  deletedAccount: "Diese Person hat ihr Konto gelöscht. Ihre Arbeit bleibt im Betrieb.",
  sections: { active: "Team", former: "Ehemalige", invites: "Offene Einladungen" },
  statuses: { deactivated: "Deaktiviert", deleted: "Konto gelöscht" },
  roleDescriptions: {
    owner: "Darf alles, auch Betriebsdaten und Rollen ändern.",
    office: "Verwaltet alle Projekte, Kontakte, Einsätze, Angebote und Rechnungen.",
    worker: "Arbeitet in zugewiesenen Projekten und sieht keine Preise.",
  },
  code: {
    validUntil: "Gültig bis {{date}}, {{time}} Uhr",
    shownOnce: "Der Code gilt einmal und wird nur jetzt angezeigt.",
    share: "Code teilen",
  },
  invite: {
    action: "Einladen",
    title: "Ins Team einladen",
    workerTitle: "Mitarbeiter einladen",
    explanation: "Kollegen treten auf ihrem eigenen Gerät mit einem Einladungscode von Ihnen bei.",
    label: "Für wen? (optional)",
    labelHint: "So unterscheiden Sie offene Einladungen",
    create: "Code erstellen",
    validUntil: "bis {{date}}",
    instruction: "Die Person öffnet Lotwerk und tippt auf „Mit Code beitreten“.",
    sharedText:
      "{{companyName}} lädt Sie zu Lotwerk ein. Öffnen Sie die App, tippen Sie auf „Mit Code beitreten“ und geben Sie diesen Code ein:",
  },
  revoke: {
    action: "Einladung zurückziehen",
    title: "Einladung zurückziehen?",
    message: "Mit diesem Code kann dann niemand mehr beitreten.",
    confirm: "Zurückziehen",
  },
  changeRole: { action: "Rolle ändern", title: "Rolle zu „{{role}}“ ändern?" },
  reset: {
    title: "Code für neues Passwort",
    hint: "Bei vergessenem Passwort",
    instruction:
      "{{name}} tippt auf „Passwort vergessen?“, dann auf „Ich habe schon einen Code“ und gibt {{email}} ein.",
    sharedText:
      "Für ein neues Lotwerk-Passwort tippen Sie auf „Passwort vergessen?“, dann auf „Ich habe schon einen Code“ und geben diesen Code ein:",
  },
  deactivate: {
    action: "Deaktivieren",
    hint: "Zugang endet, die Arbeit bleibt",
    title: "Konto deaktivieren?",
    message:
      "{{name}} wird auf allen Geräten abgemeldet und kann sich nicht mehr anmelden. Stunden, Berichte und Fotos bleiben. Sie können das Konto jederzeit wieder aktivieren.",
  },
  reactivate: { action: "Wieder aktivieren", hint: "Zugang mit der Rolle „{{role}}“" },
};
