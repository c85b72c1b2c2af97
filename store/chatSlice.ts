/** The chats that were opened since the app started. A channel's id is its project's id. */
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { scopeRemoved } from "./recordsSlice";
import { sessionClosed } from "./sessionSlice";
import { type ChatMessage, mergeMessages, type OutgoingMessage } from "../domain/chat";

export interface Channel {
  history: ChatMessage[];
  outbox: OutgoingMessage[];
  draft: string;
}

interface ChatState {
  channels: Record<string, Channel>;
  /** Apart from `channels`, because the Projects list needs them without any history. */
  readSequences: Record<string, number>;
}

type ChannelAction<Payload> = PayloadAction<Payload & { channelId: string }>;

const initialState: ChatState = { channels: {}, readSequences: {} };

export const chatSlice = createSlice({
  name: "chat",
  initialState,
  reducers: {
    channelLoaded(state, { payload }: ChannelAction<{ channel: Channel }>) {
      state.channels[payload.channelId] ??= payload.channel;
    },
    readSequencesAdvanced({ readSequences }, { payload }: PayloadAction<Record<string, number>>) {
      for (const [channelId, sequence] of Object.entries(payload)) {
        readSequences[channelId] = Math.max(readSequences[channelId] ?? 0, sequence);
      }
    },
    messagesReceived(state, { payload }: ChannelAction<{ messages: ChatMessage[] }>) {
      const channel = state.channels[payload.channelId];
      if (channel) {
        const receivedIds = new Set(payload.messages.map((message) => message.id));
        channel.history = mergeMessages(channel.history, payload.messages);
        channel.outbox = channel.outbox.filter((message) => !receivedIds.has(message.id));
      }
    },
    channelChanged(state, { payload }: ChannelAction<Partial<Omit<Channel, "history">>>) {
      const { channelId, ...fields } = payload;
      const channel = state.channels[channelId];
      if (channel) {
        Object.assign(channel, fields);
      }
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(scopeRemoved, (state, { payload: projectId }) => {
        delete state.channels[projectId];
        delete state.readSequences[projectId];
      })
      .addCase(sessionClosed, () => initialState),
});

export const { channelLoaded, readSequencesAdvanced, messagesReceived, channelChanged } =
  chatSlice.actions;
