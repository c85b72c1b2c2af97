import { randomUUID } from "node:crypto";

import { API_URL } from "./addresses";
import { ApiUser } from "../../dev/seed/apiUser";
import type { Contact, Member, Project, Schemas } from "../../types/records";

export const PASSWORD = "correct horse battery";

export function generateEmail(): string {
  return `member-${randomUUID().slice(0, 13)}@lotwerk.example`;
}

export function signUpOwner(): Promise<ApiUser> {
  return ApiUser.signUp(API_URL, {
    companyName: "Becker Ausbau",
    name: "Anna Becker",
    email: generateEmail(),
    password: PASSWORD,
    language: "en",
  });
}

export function addColleague(
  owner: ApiUser,
  role: Member["role"] = "worker",
  name = "Jonas Keller",
): Promise<ApiUser> {
  return owner.inviteColleague(role, { name, email: generateEmail(), password: PASSWORD });
}

export function createContact(
  user: ApiUser,
  fields: Partial<Schemas["ContactCreate"]> = {},
): Promise<Contact> {
  return user.post("/contacts", { name: "Weber family", ...fields });
}

export async function createProject(
  user: ApiUser,
  fields: Partial<Schemas["ProjectCreate"]> = {},
): Promise<Project> {
  const contactId = fields.contactId ?? (await createContact(user)).id;
  return user.post("/projects", { name: "Bathroom renovation", ...fields, contactId });
}
