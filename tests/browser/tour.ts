import { expect } from "@playwright/test";
import { TEXTS } from "../../lib/i18n/texts";

export const DEMO = { companyCode: "DEMO1", password: "nattevagt-demo" };

/** Drives a page in its own language. `see` waits for a text that only the loaded screen has, and then looks. */
function guide(page, language, look) {
  const text = (key) => TEXTS[key][language === "da" ? 1 : 0].replace(/\s*{{\w+}}.*/, "");
  const shown = (locator) => locator.filter({ visible: true }).first();
  const button = (key) => shown(page.getByRole("button", { name: text(key) }));
  return {
    page,
    text,
    press: (words) => shown(page.getByText(words)).click(),
    tap: (key) => button(key).click(),
    choose: (key) => shown(page.getByRole("radio", { name: text(key) })).click(),
    openTab: (key) => page.getByRole("tab", { name: text(key) }).click(),
    type: (key, value) => shown(page.getByLabel(text(key), { exact: true })).fill(value),
    back: () => shown(page.getByLabel(/back|tilbage/i)).click(),
    async see(name, words) {
      await expect(shown(page.getByText(words in TEXTS ? text(words) : words))).toBeVisible();
      await expect(page.getByRole("progressbar").filter({ visible: true })).toHaveCount(0);
      await look(name);
    },
  };
}

async function signIn({ type, tap }, username) {
  await type("signIn.companyCode", DEMO.companyCode);
  await type("signIn.username", username);
  await type("signIn.password", DEMO.password);
  await tap("signIn.title");
}

const TOURS = {
  async hours(app) {
    const { page, tap, see, back, type } = app;
    await tap("signIn.title");
    await tap("signIn.noAccount");
    await see("sign-in", "field.required");
    await signIn(app, "vikar01");
    await see("calendar", /\d[.,]\d\d/);
    await page
      .getByRole("button", { name: /^\d+\.? \S+ \d{4}$/ })
      .first()
      .click();
    await see("rejected day", "day.fix");
    await tap("history.title");
    await see("history", "history.created");
    await back();
    await tap("day.fix");
    await type("day.break", "999");
    await see("entry form", "error.break_out_of_range");
    await tap("cancel");
    await see("dialog", "discard.title");
    await tap("discard.confirm");
    await back();
    await tap("overview.title");
    await see("overview", "status.approved");
  },

  async worker(app) {
    const { tap, see, back, openTab, press } = app;
    await signIn(app, "vikar01");
    await openTab("tab.expenses");
    await see("expenses", "receipt.view");
    await tap("receipt.view");
    await see("receipt", "share");
    await back();
    await tap("expenses.add");
    await tap("submit");
    await see("expense form", "error.receipt_required");
    await back();
    await openTab("tab.payslips");
    await see("payslips", "payslips.net");
    await tap("payslips.net");
    await see("payslip", "share");
    await back();
    await openTab("tab.shifts");
    await see("shifts", /\d\d:\d\d–/);
    await openTab("tab.profile");
    await see("profile", "documents.expires");
    for (const [name, link, label] of [
      ["details", "profile.editDetails", "profile.address"],
      ["CV entry", "cv.add.experience", "cv.organisation"],
      ["document", "documents.expires", "documents.fileRule"],
    ]) {
      await tap(link);
      await see(name, label);
      await back();
    }
    await tap("tab.settings");
    await see("settings", "settings.security");
    for (const [name, link, label] of [
      ["password", "password.title", "password.hint"],
      ["devices", "devices.title", "devices.current"],
      ["privacy", "privacy.title", "privacy.empty"],
    ]) {
      await press(app.text(link));
      await see(name, label);
      await back();
    }
    await tap("twoFactor.title");
    await see("two-factor", "twoFactor.lead");
    await app.type("signIn.password", DEMO.password);
    await tap("twoFactor.continue");
    await see("authenticator", "twoFactor.copyKey");
  },

  async customer(app) {
    const { tap, see, back, openTab, press, choose } = app;
    await signIn(app, "kunde01");
    await see("orders", "Truckfører");
    await press("Truckfører");
    await see("order", "status.candidate");
    await tap("status.candidate");
    await see("candidate", "documents.expires");
    await back();
    await back();
    await openTab("tab.approvals");
    await see("inbox", "review.registered");
    await tap("inbox.selectUnflagged");
    await tap("review.reject");
    await see("rejecting", "review.reason");
    await tap("inbox.clear");
    await tap("decided.title");
    await see("decided", "review.by.approved");
    await back();
    await choose("tab.expenses");
    await see("expense inbox", "receipt.view");
    await openTab("tab.shifts");
    await see("crew shifts", /\d\d:\d\d–/);
    await press(/\d\d:\d\d–/);
    await see("attendance", "attendance.present");
    await back();
    await openTab("tab.settings");
    await see("customer settings", "settings.security");
  },
};

export const TOUR_NAMES = Object.keys(TOURS);

/** Goes through the demo's screens without changing its data, and calls `look` with the name of each. */
export const tour = (name, page, language, look) => TOURS[name](guide(page, language, look));
