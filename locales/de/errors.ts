import type { ErrorResponse } from "../../types/records";

export const errors = {
  unreachable: "Server nicht erreichbar",
  storage: "Das Gerät konnte nicht speichern. Bitte Speicherplatz freigeben.",
  unexpected: "Etwas ist schiefgegangen. Bitte erneut versuchen.",
  noAppForLink: "Keine App auf diesem Gerät kann das öffnen.",
  codes: {
    internal_error: "Auf dem Server ist ein Fehler aufgetreten. Bitte erneut versuchen.",
    service_unavailable: "Der Server ist gerade nicht verfügbar.",
    bad_request: "Der Server hat die Anfrage nicht verstanden.",
    validation_failed: "Der Server hat diese Eingabe nicht angenommen.",
    payload_too_large: "Das ist zu groß. Erlaubt sind {{limitMb}} MB.",
    payload_too_large_proxy:
      "Das ist zu groß für den Server. Bitte lassen Sie dessen Upload-Grenze erhöhen.",
    limit_exceeded: "Die Grenze von {{limit}} Einträgen ist erreicht.",
    not_found:
      "Der Eintrag oder etwas, worauf er verweist, wurde gelöscht oder ist für Sie nicht mehr sichtbar.",
    forbidden: "Ihre Rolle erlaubt das nicht.",
    duplicate_id: "Das wurde bereits gespeichert.",
    invalid_token: "Bitte erneut anmelden.",
    session_ended: "Bitte erneut anmelden.",
    invalid_credentials: "E-Mail-Adresse oder Passwort ist falsch.",
    account_deactivated: "Dieses Konto wurde deaktiviert. Bitte wenden Sie sich an den Inhaber.",
    too_many_attempts: "Zu viele Versuche. Bitte in 15 Minuten erneut versuchen.",
    email_taken: "Mit dieser E-Mail-Adresse gibt es schon ein Konto.",
    wrong_password: "Das Passwort ist falsch.",
    reset_code_invalid: "Der Code ist falsch oder abgelaufen.",
    mail_unavailable: "Es kann keine E-Mail gesendet werden. Bitten Sie den Inhaber um einen Code.",
    invite_invalid: "Dieser Einladungscode ist unbekannt. Bitte auf Tippfehler prüfen.",
    invite_used: "Dieser Einladungscode wurde schon verwendet. Bitte einen neuen anfordern.",
    invite_expired: "Dieser Einladungscode ist abgelaufen. Bitte einen neuen anfordern.",
    last_owner: "Der Betrieb braucht einen Inhaber. Machen Sie zuerst jemand anderen zum Inhaber.",
    contact_has_projects: "Ein Kontakt mit Projekten kann nicht gelöscht werden.",
    project_read_only: "Das Projekt wurde geschlossen. Das Büro kann es wieder öffnen.",
    project_has_invoices:
      "Das Projekt hat festgeschriebene Rechnungen, die aufbewahrt werden müssen.",
    end_before_start: "Das Ende muss nach dem Beginn liegen.",
    address_not_found: "Adresse nicht gefunden",
    structure_cycle: "Ein Gebäudeteil kann nicht in sich selbst verschoben werden.",
    structure_too_deep: "Die Struktur darf höchstens {{limit}} Ebenen haben.",
    formula_invalid: "Die Formel ist ungültig.",
    division_by_zero: "Die Formel teilt durch null.",
    quantity_not_positive: "Die Menge muss größer als 0 sein.",
    catalog_code_taken: "Eine andere Katalogposition hat diese Nummer.",
    file_empty: "Die Datei ist leer.",
    file_corrupt: "Die Datei ist beschädigt und nicht lesbar.",
    image_too_large: "Das Bild ist zu groß. Erlaubt sind 100 Megapixel.",
    time_entry_overlap:
      "Überschneidet sich mit dem Eintrag für {{projectName}}, {{startTime}}–{{endTime}}.",
    time_entry_overlap_hidden:
      "Überschneidet sich mit einem Eintrag in einem anderen Projekt, {{startTime}}–{{endTime}}.",
    time_entry_too_long: "Ein Eintrag über 14 Stunden muss bestätigt werden.",
    break_too_long: "Die Pause muss kürzer sein als der Eintrag.",
    step_template_exists: "Für dieses Gewerk gibt es bereits eine Vorlage.",
    daily_report_exists: "Für dieses Projekt und diesen Tag gibt es schon einen Bericht.",
    daily_report_signed:
      "Der Kunde hat den Bericht unterschrieben. Entfernen Sie die Unterschrift, um ihn zu ändern.",
    daily_report_submitted: "Der Bericht ist abgegeben. Nur das Büro kann ihn wieder öffnen.",
    calcdoc_final: "Das Dokument ist festgeschrieben. Kopieren Sie es in einen neuen Entwurf.",
    calcdoc_not_final: "Das Dokument muss zuerst festgeschrieben werden.",
    calcdoc_empty: "Bitte zuerst mindestens eine Position hinzufügen.",
    calcdoc_changed: "Jemand hat diesen Entwurf geändert. Bitte prüfen und erneut versuchen.",
    calcdoc_incomplete: "Es fehlen Pflichtangaben.",
    calcdoc_cancelled: "Die Rechnung wurde storniert.",
    calcdoc_settled: "Diese Abschlagsrechnung ist schon in einer Schlussrechnung verrechnet.",
    due_date_in_past:
      "Die Fälligkeit liegt vor dem Rechnungsdatum. Bitte heute oder einen späteren Tag wählen.",
    source_already_billed: "„{{lineName}}“ ist schon mit {{number}} abgerechnet.",
    unprintable_character: "Das Zeichen „{{character}}“ kann nicht gedruckt werden.",
    next_number_too_low:
      "Die nächste Nummer lässt sich nur erhöhen. Sie ist mindestens {{minimum}}.",
    payment_exceeds_open_amount: "Die Zahlung ist höher als der offene Betrag.",
    import_unreadable: "Die Datei ist nicht lesbar.",
  } satisfies Record<
    ErrorResponse["code"] | "payload_too_large_proxy" | "time_entry_overlap_hidden",
    string
  >,
};
