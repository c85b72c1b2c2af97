import { sendChatMessages } from "../../dev/seed/chat";
import { drawRoom } from "../../dev/seed/demoImages";
import { addColleague, createProject } from "../support/factories";
import { test as baseTest, expect } from "../support/fixtures";

const OFFLINE_NOTICE = /Chat is offline/;

const test = baseTest.extend({
  worker: async ({ owner }, provide) => provide(await addColleague(owner)),
  project: async ({ owner, worker }, provide) =>
    provide(await createProject(owner, { memberIds: [worker.memberId] })),
});

async function openChat(phone, user, project) {
  await phone.openAs(user);
  await phone.openProject(project.name, "Chat");
  await expect(phone.getControl("button", "Attach a photo")).toBeEnabled();
}

function readStorage(phone) {
  return phone.page.evaluate(() => JSON.stringify(localStorage));
}

test("acceptance 10: a message reaches the other member within 2 s", async ({
  phone,
  secondPhone,
  owner,
  worker,
  project,
}) => {
  await openChat(phone, owner, project);
  await openChat(secondPhone, worker, project);

  await phone.fillFields({ Message: "Tiles arrive at <b>8</b> 👍" });
  await phone.tapButton("Send");

  await expect(secondPhone.getText("Tiles arrive at <b>8</b> 👍")).toBeVisible({ timeout: 2_000 });
  await expect(secondPhone.getText("Anna Becker")).toBeVisible();
  await expect(phone.getField("Message")).toHaveValue("");
});

test("a photo reaches the other member and opens in the viewer", async ({
  phone,
  secondPhone,
  owner,
  worker,
  project,
}) => {
  const file = drawRoom({ palette: "sand", details: ["damp"] }).toPngFile("wall.png");
  await openChat(phone, worker, project);
  await openChat(secondPhone, owner, project);

  await phone.tapButton("Attach a photo");
  const fileChooser = phone.page.waitForEvent("filechooser");
  await phone.tapButton("Choose from library");
  const buffer = Buffer.from(await file.arrayBuffer());
  await (await fileChooser).setFiles({ name: file.name, mimeType: "image/png", buffer });
  await phone.tapButton("Send");

  await expect(secondPhone.getControl("button", "Open photo").locator("img")).toBeVisible();
  await secondPhone.tapButton("Open photo");
  await expect(secondPhone.getControl("heading", "Photo")).toBeVisible();
});

test("offline, the chat keeps history and typed text, then fetches what it missed", async ({
  phone,
  owner,
  worker,
  project,
}) => {
  await sendChatMessages(owner, project, { text: "Message 1" });
  await openChat(phone, worker, project);
  await expect(phone.getText("Message 1")).toBeVisible();
  await phone.goOffline();
  await phone.fillFields({ Message: "On my way" });
  await expect.poll(() => readStorage(phone)).toContain("On my way");
  await phone.restartApp();
  await sendChatMessages(owner, project, { text: "Message 2" }, { text: "Message 3" });

  await phone.openProject(project.name, "Chat");
  await expect(phone.getText(OFFLINE_NOTICE)).toBeVisible();
  await expect(phone.getControl("button", "Send")).toBeDisabled();
  await expect(phone.getField("Message")).toHaveValue("On my way");
  await expect(phone.getText(/^Message \d$/)).toHaveText(["Message 1"]);

  await phone.goOnline();
  await expect(phone.getText(/^Message \d$/)).toHaveText(["Message 3", "Message 2", "Message 1"]);
  await expect(phone.getControl("button", "Send")).toBeEnabled();
});

test("messages since the installation are unread until the chat is opened", async ({
  phone,
  owner,
  worker,
  project,
}) => {
  await sendChatMessages(owner, project, { text: "Message 1" });
  await phone.openAs(worker);
  await sendChatMessages(owner, project, { text: "Message 2" }, { text: "Message 3" });
  await expect(phone.getRow(project.name)).toHaveAccessibleName(/2 unread messages/);
  await phone.openProject(project.name);
  await expect(phone.getControl("tab", /^Chat/)).toContainText("2");

  await phone.openTab("Chat");

  await expect(phone.getControl("tab", /^Chat/)).toHaveText("Chat");
});

test("an unread message opens from Today without a network", async ({
  phone,
  owner,
  worker,
  project,
}) => {
  await phone.openAs(worker);
  await phone.openTab("Today");
  await sendChatMessages(owner, project, { text: "Tiles arrive at 8" });
  await expect.poll(() => readStorage(phone)).toContain("Tiles arrive at 8");
  await phone.goOffline();

  await phone.tapButton("1 unread message");

  await expect(phone.getText("Tiles arrive at 8")).toBeVisible();
});

test("older messages load on scroll", async ({ phone, owner, worker, project }) => {
  const messages = Array.from({ length: 60 }, (_, index) => ({ text: `Message ${index + 1}` }));
  await sendChatMessages(owner, project, ...messages);
  await openChat(phone, worker, project);

  await phone.getText("Message 60").hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, -2_000);
    await expect(phone.getText("Message 1")).toBeInViewport({ timeout: 200 });
  }).toPass({ timeout: 30_000 });
});

test("a worker removed from the project loses its open chat at once", async ({
  phone,
  owner,
  worker,
  project,
}) => {
  await sendChatMessages(owner, project, { text: "Door code 4711" });
  await openChat(phone, worker, project);
  await expect.poll(() => readStorage(phone)).toContain("Door code");
  await phone.fillFields({ Message: "Door code noted" });

  await owner.patch(`/projects/${project.id}`, { memberIds: [] });

  await expect(phone.getText("No longer available")).toBeVisible();
  await expect.poll(() => readStorage(phone)).not.toContain("Door code");
});
