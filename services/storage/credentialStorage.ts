import type { SecretStorage } from "../../types/device";
import type { Tokens } from "../apiClient";

const SESSION_KEY = "lotwerk.v1.session";

export interface StoredSession extends Tokens {
  memberId: string;
  companyId: string;
  email: string;
}

export async function loadStoredSession(secrets: SecretStorage): Promise<StoredSession | null> {
  const json = await secrets.readSecret(SESSION_KEY);
  return json === null ? null : (JSON.parse(json) as StoredSession);
}

export function saveStoredSession(secrets: SecretStorage, session: StoredSession): Promise<void> {
  return secrets.writeSecret(SESSION_KEY, JSON.stringify(session));
}

export function removeStoredSession(secrets: SecretStorage): Promise<void> {
  return secrets.deleteSecret(SESSION_KEY);
}
