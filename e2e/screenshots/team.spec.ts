import { addColleague } from "../support/factories";
import { test } from "../support/screenshotFixtures";
import { openSettings } from "../support/settings";

const LONG_NAME = "Maximiliane Freifrau von Hohenstein-Przybylski";

test("team", async ({ phone, owner, t, captureScreen }) => {
  await addColleague(owner, "office", "Thomas Brandt");
  await addColleague(owner, "worker", LONG_NAME);
  const formerWorker = await addColleague(owner, "worker", "Murat Aydin");
  await owner.patch(`/members/${formerWorker.memberId}`, { active: false });
  await owner.post("/invites", { role: "worker", label: "Lena Schulz" });
  await phone.openAs(owner);
  await openSettings(phone, t("team.title"));
  await phone.getText("Lena Schulz").waitFor();
  await captureScreen("team-list");
  await phone.tapButton(t("team.invite.action"));
  await captureScreen("team-invite-form");
  await phone.tapButton(t("team.invite.create"));
  await phone.getText(t("team.code.share")).waitFor();
  await captureScreen("team-invite-code");
  await phone.tapButton(t("common.close"));
  await phone.tapRow(LONG_NAME);
  await captureScreen("team-member");
  await phone.tapRow(t("team.changeRole.action"));
  await captureScreen("team-roles");
  await phone.tapButton(t("common.close"));
  await phone.tapRow(t("team.reset.title"));
  await phone.getText(t("team.code.share")).waitFor();
  await captureScreen("team-reset-code");
  await phone.tapButton(t("common.close"));
  await phone.tapRow(t("team.deactivate.action"));
  await captureScreen("team-deactivate");
  await phone.tapButton(t("common.cancel"));
  await phone.goOffline();
  await captureScreen("team-member-offline");
});
