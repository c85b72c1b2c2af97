import { waitFor } from "@testing-library/react-native";

import { fetchMissedMessages, receiveMessage } from "./chatHistoryThunks";
import { discardMessage, resendMessages, sendMessage } from "./chatOutboxThunks";
import {
  loadChannel,
  loadReadSequence,
  markAllChannelsRead,
  markChannelRead,
  saveDraft,
} from "./chatStorageThunks";
import { requestPull } from "./pullThunks";
import { removeProjectScopes } from "./scopeThunks";
import { signOut } from "./sessionThunks";
import { getScopePrefix } from "../../services/storage/keys";
import { buildMessage, buildMessages, CHANNEL_ID, connectSocket } from "../../test/chatFactories";
import { buildFeedPage, buildProject, MEMBER_ID } from "../../test/factories";
import { startTestPhone } from "../../test/testPhone";

const PHOTO = { uri: "file:///cache/wall.jpg", name: "Photo.jpg", mime: "image/jpeg" };

let phone;

const dispatch = (thunk) => phone.store.dispatch(thunk);
const getChannel = () => phone.state.chat.channels[CHANNEL_ID];

beforeEach(async () => {
  phone = await startTestPhone({ records: { projects: [buildProject({ id: CHANNEL_ID })] } });
  await dispatch(loadChannel(CHANNEL_ID));
});

async function reopenChannel() {
  await phone.restartApp();
  await dispatch(loadChannel(CHANNEL_ID));
}

function connectAcceptingSocket() {
  let sequence = 0;
  const acknowledgeEvent = jest.fn(async (_eventName, payload) =>
    buildMessage(++sequence, payload),
  );
  connectSocket(phone, acknowledgeEvent);
  return acknowledgeEvent;
}

async function sendUntilFailed(photo = null) {
  await dispatch(sendMessage(CHANNEL_ID, "Moin", photo));
  await waitFor(() => expect(getChannel().outbox[0].deliveryState).toBe("failed"));
  return getChannel().outbox[0];
}

describe("storage", () => {
  it("keeps history, read position and draft over a restart", async () => {
    await dispatch(receiveMessage(buildMessage(1)));
    await dispatch(markChannelRead(CHANNEL_ID, 1));
    await dispatch(saveDraft(CHANNEL_ID, "On my way"));

    await reopenChannel();

    expect(getChannel()).toEqual({ history: buildMessages(1), outbox: [], draft: "On my way" });
    expect(phone.state.chat.readSequences[CHANNEL_ID]).toBe(1);
  });

  it("stores the latest message of each project as read", async () => {
    const projects = [buildProject({ id: CHANNEL_ID, lastMessageSequence: 40 })];
    phone = await startTestPhone({ records: { projects } });

    await dispatch(markAllChannelsRead());
    await reopenChannel();

    expect(phone.state.chat.readSequences[CHANNEL_ID]).toBe(40);
  });

  it.each([
    ["the project is removed", () => removeProjectScopes(() => true)],
    ["the member signs out", signOut],
  ])("keeps nothing, not even a late draft, after %s", async (_name, createThunk) => {
    await dispatch(receiveMessage(buildMessage(1)));

    await dispatch(createThunk());
    await dispatch(saveDraft(CHANNEL_ID, "On my way"));

    const { jsonStorage } = phone.runtime.services;
    expect(await jsonStorage.listKeys(getScopePrefix(MEMBER_ID, CHANNEL_ID))).toEqual([]);
    expect(phone.state.chat).toEqual({ channels: {}, readSequences: {} });
  });
});

describe("receiving", () => {
  it("fetches every page of missed messages", async () => {
    const pagesByCursor = {
      1: { items: buildMessages(2, 3), nextCursor: 3 },
      3: { items: buildMessages(4), nextCursor: null },
    };
    phone.handleRequest.mockImplementation(
      ({ query }) => query?.after && { status: 200, body: pagesByCursor[query.after] },
    );
    await dispatch(receiveMessage(buildMessage(1)));

    await dispatch(fetchMissedMessages(CHANNEL_ID, 4));

    expect(getChannel().history).toEqual(buildMessages(1, 2, 3, 4));
  });

  it("counts the member's message from another device as read", async () => {
    await dispatch(receiveMessage(buildMessage(3, { senderUid: MEMBER_ID })));

    expect(phone.state.chat.readSequences[CHANNEL_ID]).toBe(3);
  });
});

describe("sending", () => {
  it("delivers messages in the order in which they were written", async () => {
    connectAcceptingSocket();

    await Promise.all(["One", "Two"].map((text) => dispatch(sendMessage(CHANNEL_ID, text, null))));

    await waitFor(() =>
      expect(getChannel().history).toMatchObject([{ text: "One" }, { text: "Two" }]),
    );
  });

  it("resends with the same id after a lost acknowledgement and a restart", async () => {
    connectSocket(phone, () => Promise.reject(new Error("operation has timed out")));
    const { id } = await sendUntilFailed();
    await reopenChannel();
    connectAcceptingSocket();

    await dispatch(resendMessages(CHANNEL_ID));

    expect(getChannel()).toMatchObject({ history: [{ id, text: "Moin" }], outbox: [] });
  });

  it("takes the broadcast of an unacknowledged message as its confirmation", async () => {
    const { id } = await sendUntilFailed();

    phone.runtime.services.realtime.socket.emit("message", buildMessage(1, { id }));

    expect(getChannel()).toMatchObject({ history: [{ id }], outbox: [] });
  });

  it("does not announce a photo that could not be uploaded", async () => {
    const acknowledgeEvent = connectAcceptingSocket();

    await sendUntilFailed(PHOTO);

    expect(acknowledgeEvent).not.toHaveBeenCalled();
  });

  it("discards an unsent message together with its photo", async () => {
    await dispatch(discardMessage(await sendUntilFailed(PHOTO)));

    expect([getChannel().outbox, phone.state.fileQueue.uploads]).toEqual([[], {}]);
  });
});

describe("while the epoch changes", () => {
  async function resetReplica() {
    const records = { projects: [buildProject({ id: CHANNEL_ID })] };
    const body = buildFeedPage({ revision: 2, isReset: true, records });
    phone.handleRequest.mockReturnValueOnce({ status: 200, body });
    await dispatch(requestPull());
  }

  it("keeps a message that is waiting for its acknowledgement", async () => {
    await sendUntilFailed();
    connectSocket(phone, async () => {
      await resetReplica();
      await dispatch(loadReadSequence(CHANNEL_ID));
      throw new Error("operation has timed out");
    });
    await phone.synchronizeAll();

    await dispatch(resendMessages(CHANNEL_ID));
    await reopenChannel();

    expect(getChannel().outbox).toMatchObject([{ text: "Moin" }]);
  });

  it("keeps a message whose photo is being copied", async () => {
    phone.device.fileStorage.importFile.mockImplementation(async (uri) => {
      await resetReplica();
      return uri.length;
    });

    await dispatch(sendMessage(CHANNEL_ID, "Moin", PHOTO));
    await reopenChannel();

    expect(getChannel().outbox).toMatchObject([{ text: "Moin" }]);
  });
});
