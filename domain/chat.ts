/** A channel's history is always a gapless run of messages in ascending order of `sequence`. */
import { toLocalDate } from "./calendar";
import type { Schemas } from "../types/records";

export type ChatMessage = Schemas["ChatMessageRead"];

/** A message that the server has not confirmed. It keeps its id, so a resend cannot duplicate it. */
export interface OutgoingMessage extends Omit<ChatMessage, "sequence" | "revision"> {
  deliveryState: "waiting" | "sending" | "failed";
}

export interface ChatEntry {
  message: ChatMessage | OutgoingMessage;
  /** Set on the first message of a day. */
  separatorDate: string | null;
  isFirstUnread: boolean;
  /** A group is a sender's consecutive messages of one day. */
  isFirstOfGroup: boolean;
  isLastOfGroup: boolean;
}

const ATTACHMENT_URL_PREFIX = "/files/";

export function toAttachmentUrl(fileRef: string): string {
  return ATTACHMENT_URL_PREFIX + fileRef;
}

export function getAttachmentRef({ attachmentUrl }: ChatEntry["message"]): string | undefined {
  return attachmentUrl?.slice(ATTACHMENT_URL_PREFIX.length);
}

export function getLastSequence(history: readonly ChatMessage[]): number {
  return history.at(-1)?.sequence ?? 0;
}

export function hasOlderMessages([oldest]: readonly ChatMessage[]): boolean {
  return oldest !== undefined && oldest.sequence > 1;
}

/** Joins two gapless runs. `incoming` is ignored if a gap would separate it from `history`. */
export function mergeMessages(history: ChatMessage[], incoming: ChatMessage[]): ChatMessage[] {
  const [oldest] = history;
  if (!oldest) {
    return incoming;
  }
  const lastSequence = getLastSequence(history);
  const older = incoming.filter(({ sequence }) => sequence < oldest.sequence);
  const newer = incoming.filter(({ sequence }) => sequence > lastSequence);
  const merged = [
    ...(getLastSequence(older) === oldest.sequence - 1 ? older : []),
    ...history,
    ...(newer[0]?.sequence === lastSequence + 1 ? newer : []),
  ];
  return merged.length > history.length ? merged : history;
}

/** `readSequence` is the read position when the chat was opened, or null if all was read. */
export function buildChatEntries(
  messages: readonly ChatEntry["message"][],
  readSequence: number | null,
  timeZone: string,
): ChatEntry[] {
  const dates = messages.map((message) => toLocalDate(message.sentAt, timeZone));
  const groupKeys = messages.map((message, index) => `${dates[index]}/${message.senderUid}`);
  return messages.map((message, index) => ({
    message,
    separatorDate: dates[index] === dates[index - 1] ? null : (dates[index] ?? null),
    isFirstUnread: index > 0 && "sequence" in message && message.sequence - 1 === readSequence,
    isFirstOfGroup: groupKeys[index] !== groupKeys[index - 1],
    isLastOfGroup: groupKeys[index] !== groupKeys[index + 1],
  }));
}
