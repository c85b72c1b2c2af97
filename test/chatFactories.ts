export const CHANNEL_ID = "b0000000-0000-4000-8000-000000000001";

export function buildMessage(sequence, fields = {}) {
  return {
    id: `message-${sequence}`,
    revision: sequence,
    channelId: CHANNEL_ID,
    sequence,
    senderUid: "d0000000-0000-4000-8000-000000000001",
    text: `Message ${sequence}`,
    attachmentUrl: null,
    sentAt: "2027-01-12T08:00:00Z",
    ...fields,
  };
}

export function buildMessages(...sequences) {
  return sequences.map((sequence) => buildMessage(sequence));
}

/** Connects the phone's fake socket, and answers its events with `acknowledgeEvent`. */
export function connectSocket(phone, acknowledgeEvent) {
  const { socket } = phone.runtime.services.realtime;
  socket.connected = true;
  socket.timeout = () => ({ emitWithAck: acknowledgeEvent });
  socket.emit("connect");
}
