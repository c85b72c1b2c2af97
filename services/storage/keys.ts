/** Where a member's data lies, in the key-value store and in the document directory. */
import { COMPANY_SCOPE_ID } from "../../constants/collections";

/** Part of every key. A change to the format of stored values needs a new one and a migration. */
const FORMAT_VERSION = 1;

export function getMemberPrefix(memberId: string): string {
  return `lotwerk/v${FORMAT_VERSION}/members/${memberId}/`;
}

/** A key of the secret storage, which allows no slashes. */
export const PREFERENCES_KEY = `lotwerk.v${FORMAT_VERSION}.preferences`;

export function getWritesPrefix(memberId: string): string {
  return `${getMemberPrefix(memberId)}writes/`;
}

export function getUploadsPrefix(memberId: string): string {
  return `${getMemberPrefix(memberId)}uploads/`;
}

export function getChatsPrefix(memberId: string): string {
  return `${getMemberPrefix(memberId)}chat/`;
}

/** A chat's draft and outbox. They lie outside the project's scope, so that a reset keeps them. */
export function getChatInputPrefix(memberId: string, channelId: string): string {
  return `${getChatsPrefix(memberId)}${channelId}/`;
}

export function getScopesPrefix(memberId: string): string {
  return `${getMemberPrefix(memberId)}scopes/`;
}

/** Everything below this prefix is a copy of server data, and is removed with the scope. */
export function getScopePrefix(memberId: string, scopeId: string): string {
  return `${getScopesPrefix(memberId)}${scopeId}/`;
}

/** Responses of online-only queries, kept so that their screens open without the network. */
export function getResponseCachePrefix(memberId: string): string {
  return `${getScopePrefix(memberId, COMPANY_SCOPE_ID)}responses/`;
}

export function getMemberDirectory(memberId: string): string {
  return `members/${memberId}`;
}

export function getScopeDirectory(memberId: string, scopeId: string): string {
  return `${getMemberDirectory(memberId)}/${scopeId}`;
}

/** The path of a file's content, whether it waits for upload or was downloaded. */
export function getFilePath(memberId: string, file: { scopeId: string; fileRef: string }): string {
  return `${getScopeDirectory(memberId, file.scopeId)}/${file.fileRef}`;
}
