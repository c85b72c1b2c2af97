import { sendChatMessages } from "../../dev/seed/chat";
import { addColleague, createProject } from "../support/factories";
import { expect, test } from "../support/screenshotFixtures";

test("chat", async ({ phone, demo, t, captureScreen }) => {
  await phone.openAs(demo.staff.anna);
  await phone.openProject(demo.projects.bathroom.name, t("projects.tabs.chat"));
  await expect(phone.getControl("button", t("chat.openPhoto")).locator("img")).toBeVisible();
  await captureScreen("chat");
  await phone.tapButton(t("chat.attachPhoto"));
  await captureScreen("chat-attach");
});

test("empty chat, then offline with long text", async ({ phone, owner, t, captureScreen }) => {
  const colleague = await addColleague(
    owner,
    "office",
    "Hans-Maximilian von Oberhausen-Sterkrade zu Niederrad",
  );
  const project = await createProject(owner);
  await phone.openAs(owner);
  await phone.openProject(project.name, t("projects.tabs.chat"));
  await captureScreen("chat-empty");

  const text = "Wärmedämmverbundsystemfassadeninstandsetzung".repeat(3);
  await phone.goBack();
  await sendChatMessages(owner, project, { text: "Was steht im Leistungsverzeichnis?" });
  await sendChatMessages(colleague, project, { text: "Moment" }, { text });
  await expect(phone.getControl("img", t("chat.unread", { count: 2 }))).toBeVisible();
  await captureScreen("chat-unread");
  await phone.openTab(t("common.tabs.Today"));
  await captureScreen("today-unread");

  await phone.tapButton(t("chat.unread", { count: 2 }));
  await expect(phone.getText(text)).toBeVisible();
  await phone.goOffline();
  await phone.getField(t("chat.message")).fill("Danke, ich rufe gleich beim Bauleiter an.");
  await captureScreen("chat-offline");
});
