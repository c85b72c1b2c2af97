import { io } from "socket.io-client";

import type { ApiUser } from "./apiUser";
import type { DemoCompany } from "./demoCompany";
import { drawRoom } from "./demoImages";
import { emitMessage } from "../../services/chatService";
import type { Project, Schemas } from "../../types/records";

type MessageContent = Omit<Schemas["ChatMessageCreate"], "channelId">;

/** Sends the messages in order over a socket of their own, because no HTTP route accepts one. */
export async function sendChatMessages(
  user: ApiUser,
  project: Project,
  ...messages: MessageContent[]
): Promise<void> {
  const auth = { token: user.session.accessToken };
  const socket = io(user.apiUrl, { transports: ["websocket"], forceNew: true, auth });
  try {
    await new Promise<void>((resolve, reject) => {
      socket.once("connect", resolve).once("connect_error", reject);
    });
    for (const message of messages) {
      await emitMessage(socket, { ...message, channelId: project.chatChannelId });
    }
  } finally {
    socket.disconnect();
  }
}

export async function seedChat({ staff, projects }: DemoCompany): Promise<void> {
  const { anna, thomas, jonas, murat, lena } = staff;
  const { bathroom, stairwell } = projects;
  const photo = drawRoom({ palette: "sand", details: ["window", "damp"] }).toPngFile("Foto.png");
  const attachmentUrl = `/files/${await murat.uploadFile(photo)}`;

  const conversation: [ApiUser, Project, MessageContent][] = [
    [thomas, bathroom, { text: "Die Wandfliesen kommen zwischen 8 und 10 Uhr." }],
    [thomas, bathroom, { text: "Bitte den Lieferschein fotografieren." }],
    [jonas, bathroom, { text: "Sind da, alles vollständig." }],
    [
      murat,
      bathroom,
      { text: "Feuchte Stelle unter dem Fenster. Trotzdem fliesen?", attachmentUrl },
    ],
    [anna, bathroom, { text: "Nein, die Wand bitte auslassen. Ich bringe mittags den Trockner." }],
    [jonas, bathroom, { text: "Dann fangen wir mit der Dusche an." }],
    [lena, stairwell, { text: "Das zweite OG ist grundiert. Das Abdeckvlies wird knapp." }],
    [thomas, stairwell, { text: "Zwei Rollen liegen in der Werkstatt bereit." }],
  ];
  for (const [user, project, message] of conversation) {
    await sendChatMessages(user, project, message);
  }
}
