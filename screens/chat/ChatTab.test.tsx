import { act, fireEventAsync, screen } from "@testing-library/react-native";

import { ChatTab } from "./ChatTab";
import { MAX_CHAT_MESSAGE_LENGTH } from "../../constants/limits";
import { buildMessage, CHANNEL_ID, connectSocket } from "../../test/chatFactories";
import { buildProject } from "../../test/factories";
import { fillFields, pressButton } from "../../test/interactions";
import { renderScreen } from "../../test/renderScreen";
import { installFakeClock } from "../../test/timeFactories";

installFakeClock("10:00");

function renderChat(projectFields = {}) {
  return renderScreen(ChatTab, {
    params: { projectId: CHANNEL_ID },
    records: { projects: [buildProject({ id: CHANNEL_ID, ...projectFields })] },
  });
}

/** Returns the mock that acknowledges the socket's events. */
async function renderConnectedChat() {
  const phone = await renderChat();
  const acknowledgeEvent = jest.fn(async (eventName, payload) =>
    eventName === "join" ? { lastSequence: 0 } : buildMessage(1, payload),
  );
  await act(async () => connectSocket(phone, acknowledgeEvent));
  return acknowledgeEvent;
}

function typeMessage(text) {
  return fillFields({ Message: text });
}

it("says that it is offline and disables sending", async () => {
  await renderChat();

  await typeMessage("Moin");

  expect(screen.getByText(/Chat is offline/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});

it("does not call a chat empty whose messages could not be fetched", async () => {
  await renderChat({ lastMessageSequence: 3 });

  expect(await screen.findByText("Can't reach server")).toBeOnTheScreen();
});

it("keeps the typed text when the chat closes", async () => {
  const phone = await renderChat();

  await typeMessage("On my way");
  await screen.unmountAsync();

  expect(phone.state.chat.channels[CHANNEL_ID].draft).toBe("On my way");
});

it("names the limit instead of sending or cutting a long message", async () => {
  await renderConnectedChat();

  await typeMessage("x".repeat(MAX_CHAT_MESSAGE_LENGTH + 1));

  expect(screen.getByRole("alert")).toHaveTextContent("Use at most 4000 characters.");
  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});

it("shows an unacknowledged message once after sending it again", async () => {
  const acknowledgeEvent = await renderConnectedChat();
  acknowledgeEvent.mockRejectedValueOnce(new Error("operation has timed out"));
  await typeMessage("Moin");
  await pressButton("Send");

  await fireEventAsync.press(await screen.findByRole("button", { name: "Send again" }));

  expect(screen.getAllByText("Moin")).toHaveLength(1);
  expect(screen.queryByText("Not sent")).toBeNull();
});
