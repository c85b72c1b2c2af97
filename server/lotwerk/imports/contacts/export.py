"""Contacts as rows that the importer reads back unchanged."""

from collections.abc import Sequence

from lotwerk.contacts.models import Contact
from lotwerk.csv_export import CsvCell
from lotwerk.fields import Language

HEADERS = {
    Language.DE: "Art;Name;Firma;E-Mail;Straße;PLZ;Ort;Land;Geschäftskunde;"
    "USt-IdNr.;Leitweg-ID;Notizen",
    Language.EN: "Type;Name;Company;E-mail;Street;Postcode;Town;Country;Business customer;VAT ID;"
    "Buyer reference;Notes",
}
PHONE_HEADERS = {
    Language.DE: ("Anschluss {number}", "Telefon {number}"),
    Language.EN: ("Phone {number} - Label", "Phone {number} - Value"),
}
GERMAN_WORDS = {
    "customer": "Kunde",
    "prospect": "Interessent",
    "supplier": "Lieferant",
    "yes": "ja",
    "no": "nein",
    "mobile": "Mobil",
    "work": "Arbeit",
    "home": "Privat",
    "fax": "Fax",
    "other": "Andere",
}


def build_contact_row(contact: Contact, language: Language) -> list[CsvCell]:
    def translate_word(word: str) -> str:
        return GERMAN_WORDS[word] if language is Language.DE else word

    row: list[CsvCell] = [
        translate_word(contact.type),
        contact.name,
        contact.company,
        contact.email,
        contact.address,
        contact.postal_code,
        contact.city,
        contact.country_code,
        translate_word("yes" if contact.is_business else "no"),
        contact.vat_id,
        contact.buyer_reference,
        contact.notes,
    ]
    for phone in contact.phones:
        row += [translate_word(phone["label"]), phone["number"]]
    return row


def build_contact_table(contacts: Sequence[Contact], language: Language) -> list[Sequence[CsvCell]]:
    phone_count = max((len(contact.phones) for contact in contacts), default=0)
    header = HEADERS[language].split(";") + [
        template.format(number=index + 1)
        for index in range(phone_count)
        for template in PHONE_HEADERS[language]
    ]
    ordered_contacts = sorted(contacts, key=lambda contact: contact.name.casefold())
    rows = [build_contact_row(contact, language) for contact in ordered_contacts]
    return [header, *(row + [""] * (len(header) - len(row)) for row in rows)]
