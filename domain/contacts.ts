import type { Contact } from "../types/records";

export const CONTACT_TYPES = ["customer", "prospect", "supplier"] as const;
export const PHONE_LABELS = ["mobile", "work", "home", "fax", "other"] as const;

/** The contracting party: a business, and not its contact person. */
export function getLegalName({ company, name }: Pick<Contact, "company" | "name">): string {
  return company || name;
}

/** Returns "" for a business without a contact person, whose name is the company's. */
export function getEmployerName({ company, name }: Contact): string {
  return company === name ? "" : company;
}

export function findCallableNumber(contact: Contact): string | undefined {
  return contact.phones.find((phone) => phone.label !== "fax")?.number;
}

/** The "(0)" in "+49 (0)69 …" is a hint for readers and must not be dialled. */
export function buildPhoneUrl(phoneNumber: string): string {
  return `tel:${phoneNumber.replace(/(\d\s*)\(0\)/, "$1").replace(/[^\d+]/g, "")}`;
}

export function buildMailUrl(email: string): string {
  return `mailto:${email.split("@").map(encodeURIComponent).join("@")}`;
}
