import { expect, type Locator, type Page } from "@playwright/test";

import { PREVIEW_URL } from "./addresses";
import type { Translate } from "./translations";
import type { ApiUser } from "../../dev/seed/apiUser";

type Name = string | RegExp;
type Role = Parameters<Page["getByRole"]>[0];

function escapePattern(text: string): string {
  return text.replace(/[.*+?^${}()|[\]\\]/g, "\\$&");
}

/** One installation of the app. Controls are found by role and exact accessible name. */
export class Phone {
  constructor(
    readonly page: Page,
    readonly t: Translate,
  ) {}

  /** Opens the app with the session of `user` in its secret storage. */
  async openAs(user: ApiUser): Promise<void> {
    const { accessToken, refreshToken, member } = user.session;
    const { id: memberId, companyId, email } = member;
    const session = JSON.stringify({ accessToken, refreshToken, memberId, companyId, email });
    await this.page.goto("/metadata.json");
    await this.page.evaluate((json) => localStorage.setItem("lotwerk.v1.session", json), session);
    await this.page.goto("/");
    await expect(this.getControl("tab", this.t("common.tabs.More"))).toBeVisible();
  }

  async goOffline(): Promise<void> {
    // A phone has its code and assets installed, so the preview's stay available without a network.
    await this.page.route(`${PREVIEW_URL}/**`, async (route) =>
      route.fulfill({ response: await route.fetch() }),
    );
    await this.page.context().setOffline(true);
  }

  async goOnline(): Promise<void> {
    await this.page.context().setOffline(false);
  }

  async restartApp(): Promise<void> {
    await this.page.reload();
  }

  /** Returns the topmost match, so that a sheet or a dialog wins over the screen below it. */
  getControl(role: Role, name: Name): Locator {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  getField(label: string): Locator {
    return this.getControl("textbox", label);
  }

  /** A string matches a whole text. Screens further down the stack are hidden and do not match. */
  getText(text: Name): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** Returns the first row or card that contains `text`. */
  getRow(text: string): Locator {
    return this.page.getByRole("button", { name: text }).first();
  }

  async tapButton(name: Name): Promise<void> {
    await this.getControl("button", name).click();
  }

  async tapRow(text: string): Promise<void> {
    await this.getRow(text).click();
  }

  async openTab(name: string): Promise<void> {
    await this.getControl("tab", new RegExp(`^${escapePattern(name)}`)).click();
  }

  async goBack(): Promise<void> {
    await this.tapButton(this.t("common.back"));
  }

  async chooseMenuAction(label: string): Promise<void> {
    await this.page
      .getByRole("button", { name: this.t("common.moreActions") })
      .first()
      .click();
    await this.page.getByRole("dialog").getByRole("button", { name: label }).click();
  }

  async fillFields(valuesByLabel: Record<string, string>): Promise<void> {
    for (const [label, value] of Object.entries(valuesByLabel)) {
      await this.getField(label).fill(value);
    }
  }

  async openPicker(label: string): Promise<void> {
    await this.tapButton(new RegExp(`^${escapePattern(label)}: `));
  }

  /** Picks an option of a `SelectField`. */
  async selectOption(label: string, option: string): Promise<void> {
    await this.openPicker(label);
    await this.page.getByRole("dialog").getByRole("radio", { name: option }).first().click();
  }

  async selectEnumValue(label: string, option: string): Promise<void> {
    await this.getControl("combobox", label).selectOption({ label: option });
  }

  /** `value` is `YYYY-MM-DD` or `HH:mm`. */
  async pickDateTime(label: string, value: string): Promise<void> {
    await this.openPicker(label);
    await this.page.locator("input[type=date], input[type=time]").fill(value);
    await this.tapButton(this.t("common.done"));
  }

  /** Starts from the Projects list. */
  async openProject(name: string, tabName?: string): Promise<void> {
    await this.tapRow(name);
    if (tabName) {
      await this.openTab(tabName);
    }
  }
}
