import { TOTP } from "otpauth";
import { expect, test, vi } from "vitest";
import { DAY_MS, MINUTE_MS } from "@shared/limits";
import { PASSWORD } from "../../support/agency";
import { refused } from "./replies";

export function signInContract(open, wait) {
  test("signs in whatever the case, and tells the three refusals apart", async () => {
    const { signIn, worker, office, companyCode } = await open();
    const reply = await signIn(`${worker.username.toUpperCase()} `, {
      companyCode: ` ${companyCode.toLowerCase()}`,
    });
    expect(reply).toMatchObject({
      twoFactorRequired: false,
      user: { id: worker.id, hasIssuedPassword: true },
    });
    await refused(signIn(worker.username, { companyCode: "NOSUCH" }), "unknown_company");
    await refused(signIn(worker.username, { companyCode: "!" }), "invalid_input", { field: "companyCode" });
    await refused(signIn("nobody"), "wrong_credentials");
    await office.deactivate(worker.id);
    await refused(signIn(worker.username, { password: "not the one" }), "wrong_credentials");
    await refused(signIn(worker.username), "account_inactive", { status: 403 });
  });

  test("throttles after ten wrong passwords", async () => {
    const { signIn, worker } = await open();
    for (let tries = 0; tries < 10; tries++)
      await refused(signIn(worker.username, { password: "no" }), "wrong_credentials");
    await refused(signIn(worker.username), "too_many_attempts", { retryAfterSeconds: expect.any(Number) });
  });

  test.each([
    ["a deactivation", "account_inactive", ({ office, worker }) => office.deactivate(worker.id)],
    ["a sign-out", "session_expired", ({ worker }) => worker.signOut()],
    ["31 idle days", "session_expired", () => wait(31 * DAY_MS)],
  ])("reports the session's end after %s", async (_, code, end) => {
    const agency = await open();
    const onEnd = vi.fn();
    await end(agency);
    await refused(agency.connect({ tokens: agency.worker.tokens, onEnd }).profile(), code);
    expect(onEnd.mock.calls).toEqual([[code]]);
  });

  test("signs out with the refresh token alone, as a queued sign-out does", async () => {
    const { connect, worker } = await open();
    await connect({ tokens: { ...worker.tokens, accessToken: "" } }).signOut();
    await refused(worker.profile(), "session_expired");
  });

  test("sends nothing while offline, or once the user has left", async () => {
    const { connect, switches, worker } = await open();
    const left = connect({ tokens: worker.tokens, signal: AbortSignal.abort() });
    await expect(left.changeProfile({ fullName: "Left" })).rejects.toMatchObject({ reason: "dropped" });
    switches.offline = true;
    await expect(worker.changeProfile({ fullName: "Offline" })).rejects.toMatchObject({ reason: "offline" });
    switches.offline = false;
    expect(await worker.profile()).toMatchObject({ fullName: "Freja Holm" });
  });

  test("lists devices, ends one, and ends the others with a new password", async () => {
    const { connect, signIn, worker, customer } = await open();
    const [tablet, spare] = [
      await signIn(worker.username, { deviceName: "Tablet" }),
      await signIn(worker.username),
    ];
    const { items } = await worker.listDevices({});
    expect(items.map(({ current }) => current).sort()).toEqual([false, false, true]);
    const { id } = items.find(({ deviceName }) => deviceName === "Tablet");
    await refused(customer.endDevice(id), "not_found");
    await worker.endDevice(id);
    await refused(connect({ tokens: tablet }).profile(), "session_expired");

    await refused(
      worker.changePassword({ currentPassword: PASSWORD, newPassword: "password" }),
      "password_common",
    );
    await worker.changePassword({ currentPassword: PASSWORD, newPassword: "grøn ugle på lageret" });
    await refused(connect({ tokens: spare }).profile(), "session_expired");
    expect(await worker.profile()).toMatchObject({ hasIssuedPassword: false });
  });

  test("takes each authenticator and recovery code once, and locks after five wrong ones", async () => {
    const { connect, signIn, worker } = await open();
    await refused(worker.confirmTwoFactor("123456"), "wrong_state");
    const { secret } = await worker.beginTwoFactor({ method: "totp", password: PASSWORD });
    const code = () => new TOTP({ secret }).generate();
    const [recoveryCode] = (await worker.confirmTwoFactor(code())).recoveryCodes;

    const tokens = await signIn(worker.username);
    expect(tokens).toMatchObject({
      twoFactorRequired: true,
      user: { fullName: "", twoFactorMethod: "totp" },
    });
    const waiting = connect({ tokens });
    await refused(waiting.profile(), "two_factor_required");
    await refused(waiting.sendSmsCode(), "sms_unavailable");
    await refused(waiting.passCode("totp", code()), "wrong_code");
    expect((await waiting.passCode("recovery", recoveryCode)).user.fullName).toBe("Freja Holm");

    const again = connect({ tokens: await signIn(worker.username) });
    for (let tries = 0; tries < 4; tries++)
      await refused(again.passCode("recovery", recoveryCode), "wrong_code");
    await refused(again.passCode("recovery", recoveryCode), "too_many_attempts", { retryAfterSeconds: 900 });
    wait(11 * MINUTE_MS);
    await refused(again.passCode("totp", code()), "session_expired");

    await refused(worker.turnOffTwoFactor("no"), "wrong_credentials", { field: "password" });
    await worker.turnOffTwoFactor(PASSWORD);
    expect((await signIn(worker.username)).twoFactorRequired).toBe(false);
  });

  test("sends an SMS code at most once a minute", async () => {
    const { connect, signIn, worker, lastSmsCode } = await open();
    await worker.beginTwoFactor({ method: "sms", password: PASSWORD, phone: "20 00 00 00" });
    await worker.confirmTwoFactor(lastSmsCode());
    const waiting = connect({ tokens: await signIn(worker.username) });
    await refused(waiting.sendSmsCode(), "too_many_attempts", { retryAfterSeconds: 60 });
    wait(MINUTE_MS);
    await waiting.sendSmsCode();
    expect((await waiting.passCode("sms", lastSmsCode())).twoFactorRequired).toBe(false);
  });
}
