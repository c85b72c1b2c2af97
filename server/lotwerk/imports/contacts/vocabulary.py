"""The column names of Outlook, Google and hand-made lists, and the words in their cells."""

from babel import Locale

from lotwerk.contacts.models import ContactType
from lotwerk.contacts.schemas import PhoneLabel
from lotwerk.imports.schemas import ContactField
from lotwerk.imports.values import build_vocabulary, normalize_keyword

HEADERS = build_vocabulary(
    {
        ContactField.TYPE: "Art, Typ, Kontaktart, Type",
        ContactField.NAME: "Name, Kunde, Kundenname, Ansprechpartner, Kontakt, Anzeigename,"
        " Full Name, Display Name, Customer, Contact",
        ContactField.FIRST_NAME: "Vorname, Weitere Vornamen, First Name, Middle Name, Given Name",
        ContactField.LAST_NAME: "Nachname, Familienname, Last Name, Family Name, Surname",
        ContactField.COMPANY: "Firma, Firmenname, Unternehmen, Company, Company Name,"
        " Organisation, Organization, Organization Name",
        ContactField.EMAIL: "E-Mail, Mail, E-Mail-Adresse, E-mail Address, E-mail - Value",
        ContactField.PHONE: "Telefon, Tel, Tel.-Nr., Telefonnummer, Rufnummer, Festnetz,"
        " Haupttelefon, Weiteres Telefon, Autotelefon, Phone, Phone Number, Telephone,"
        " Primary Phone, Other Phone, Car Phone, Phone - Value",
        ContactField.PHONE_LABEL: "Anschluss, Phone - Label, Phone - Type",
        ContactField.MOBILE_PHONE: "Mobil, Mobiltelefon, Mobilnummer, Handy, Handynummer,"
        " Mobile, Mobile Phone, Cell",
        ContactField.WORK_PHONE: "Telefon geschäftlich, Telefon Firma, Business Phone,"
        " Work Phone, Company Main Phone",
        ContactField.HOME_PHONE: "Telefon privat, Home Phone",
        ContactField.FAX: "Fax, Telefax, Fax geschäftlich, Fax privat, Weiteres Fax,"
        " Business Fax, Home Fax, Other Fax",
        ContactField.STREET: "Straße, Str, Straße und Hausnummer, Straße Nr., Adresse, Anschrift,"
        " Straße geschäftlich, Straße privat, Weitere Straße, Street, Address, Business Street,"
        " Home Street, Other Street, Address - Street",
        ContactField.HOUSE_NUMBER: "Hausnummer, Hausnr, House Number",
        ContactField.POSTAL_CODE: "PLZ, Postleitzahl, Postleitzahl geschäftlich,"
        " Postleitzahl privat, Weitere Postleitzahl, Postcode, Postal Code, ZIP, ZIP Code,"
        " Business Postal Code, Home Postal Code, Other Postal Code, Address - Postal Code",
        ContactField.CITY: "Ort, Stadt, Wohnort, Ort geschäftlich, Ort privat, Weiterer Ort,"
        " Town, City, Business City, Home City, Other City, Address - City",
        ContactField.COUNTRY: "Land, Land/Region geschäftlich, Land/Region privat,"
        " Weiteres/e Land/Region, Country, Business Country/Region, Home Country/Region,"
        " Other Country/Region, Address - Country",
        ContactField.IS_BUSINESS: "Geschäftskunde, Business customer",
        ContactField.VAT_ID: "USt-IdNr., USt-ID, UID, VAT ID, VAT Number",
        ContactField.BUYER_REFERENCE: "Leitweg-ID, Käuferreferenz, Buyer reference",
        ContactField.NOTES: "Notizen, Notiz, Bemerkung, Bemerkungen, Anmerkung, Kommentar,"
        " Notes, Note, Comment",
    }
)

CONTACT_TYPES = build_vocabulary(
    {
        ContactType.CUSTOMER: "Kunde, Kundin, customer, client",
        ContactType.PROSPECT: "Interessent, Interessentin, prospect, lead",
        ContactType.SUPPLIER: "Lieferant, supplier, vendor",
    }
)

PHONE_LABELS = build_vocabulary(
    {
        PhoneLabel.MOBILE: "Mobil, Handy, mobile, cell",
        PhoneLabel.WORK: "Arbeit, geschäftlich, work",
        PhoneLabel.HOME: "Privat, home",
        PhoneLabel.FAX: "Fax, Work Fax, Home Fax",
    }
)

COUNTRY_CODES = build_vocabulary(
    {
        "DE": "D, BRD, DEU",
        "AT": "A, AUT",
        "CH": "CHE",
        "GB": "UK",
        "US": "USA, United States of America",
    }
) | {
    normalize_keyword(spelling): code
    for language in ("de", "en")
    for code, name in Locale(language).territories.items()
    for spelling in (code, name)
    if code.isalpha()
}
