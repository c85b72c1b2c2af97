import { buildChatEntries, mergeMessages } from "./chat";
import { buildMessage, buildMessages } from "../test/chatFactories";

const TIME_ZONE = "Europe/Berlin";

it.each([
  ["starts an empty history anywhere", [], [7, 8], [7, 8]],
  ["appends the next message", [4, 5], [6], [4, 5, 6]],
  ["prepends an older page", [4, 5], [2, 3], [2, 3, 4, 5]],
  ["keeps an overlap once", [4, 5], [3, 4, 5, 6], [3, 4, 5, 6]],
  ["ignores a message after a gap", [4, 5], [7], [4, 5]],
  ["ignores a page before a gap", [4, 5], [1, 2], [4, 5]],
])("mergeMessages %s", (_name, history, incoming, expected) => {
  expect(mergeMessages(buildMessages(...history), buildMessages(...incoming))).toEqual(
    buildMessages(...expected),
  );
});

it("separates days at midnight in the company's time zone", () => {
  const messages = ["22:00", "22:59", "23:00"].map((time, index) =>
    buildMessage(index + 1, { sentAt: `2027-01-11T${time}:00Z` }),
  );

  const entries = buildChatEntries(messages, null, TIME_ZONE);

  expect(entries.map((entry) => entry.separatorDate)).toEqual(["2027-01-11", null, "2027-01-12"]);
});

it("groups consecutive messages of one sender", () => {
  const messages = [...buildMessages(1, 2), buildMessage(3, { senderUid: "lena" })];

  const entries = buildChatEntries(messages, null, TIME_ZONE);

  expect(entries.map((entry) => entry.isFirstOfGroup)).toEqual([true, false, true]);
  expect(entries.map((entry) => entry.isLastOfGroup)).toEqual([false, true, true]);
});

it("marks the first message after the read position", () => {
  const entries = buildChatEntries(buildMessages(1, 2, 3), 1, TIME_ZONE);

  expect(entries.map((entry) => entry.isFirstUnread)).toEqual([false, true, false]);
});
