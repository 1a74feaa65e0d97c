import { TOTP } from "otpauth";
import { createAgency, PASSWORD } from "./agency";
import { httpClient } from "./http";

export const NEW_PASSWORD = "grøn traktor i modvind";
export const WRONG_PASSWORD = "not the password";

/** With TRUST_PROXY=1, these headers make a request come from that address. */
export const from = (address) => ({ "x-forwarded-for": address });

export const outcome = ({ status, code }) => (code ? `${status} ${code}` : String(status));

export function tally(replies) {
  const counts = {};
  for (const name of replies.map(outcome)) counts[name] = (counts[name] ?? 0) + 1;
  return counts;
}

export const atOnce = (count, call) => Promise.all(Array.from({ length: count }, (_, index) => call(index)));

export async function inTurn(count, call) {
  const replies = [];
  for (let index = 0; index < count; index++) replies.push(await call(index));
  return replies;
}

export const authenticatorCode = (secret, steps = 0) =>
  new TOTP({ secret }).generate({ timestamp: Date.now() + steps * 30_000 });

/** Six digits that the secret gives at no step near now. */
export function wrongCodeFor(secret) {
  const near = [-2, -1, 0, 1, 2].map((steps) => authenticatorCode(secret, steps));
  return [..."012345"].map((digit) => digit.repeat(6)).find((code) => !near.includes(code));
}

/** Takes the place of the SMS gateway, and keeps what it is given. */
export function smsOutbox() {
  const messages = [];
  const sentTo = (phone) => messages.filter(({ to }) => to === phone).map(({ text }) => text);
  return {
    send: async (to, text) => void messages.push({ to, text }),
    sentTo,
    lastCode: (phone) => sentTo(phone).at(-1).slice(0, 6),
  };
}

let numbersGiven = 0;
export const newMobileNumber = () => `+45${20_000_000 + ++numbersGiven}`;

/** A signed-in worker in a new agency, with the steps of signing in on further devices. */
export async function createAccount(origin, fields) {
  const agency = await createAgency(origin);
  const user = await agency.addWorker(fields);
  const signIn = (password = PASSWORD, more = {}, headers = {}) =>
    agency.signIn(user.username, password, more, headers);

  async function newDevice(password, more) {
    const reply = await signIn(password, more);
    if (reply.status !== 200) throw new Error(`Signing in: ${outcome(reply)}`);
    const client = httpClient(origin, reply.body.accessToken);
    const enter = (method, code) => client.post("/auth/2fa", { method, code });
    return { ...reply.body, ...client, enter, askForSms: () => client.post("/auth/2fa/sms") };
  }

  const beginSetup = (method, phone) => user.post("/auth/2fa/setup", { method, password: PASSWORD, phone });
  const confirm = (code) => user.post("/auth/2fa/confirm", { code });

  /** Confirms with the step before now, so that the current code is still unused. */
  async function turnOnAuthenticator() {
    const { secret } = (await beginSetup("totp")).body;
    return {
      secret,
      ...(await user.must.post("/auth/2fa/confirm", { code: authenticatorCode(secret, -1) })),
    };
  }

  async function turnOnSms(outbox) {
    const phone = newMobileNumber();
    await beginSetup("sms", phone);
    return { phone, ...(await user.must.post("/auth/2fa/confirm", { code: outbox.lastCode(phone) })) };
  }

  const refresh = (refreshToken) => httpClient(origin).post("/auth/refresh", { refreshToken });
  const { office } = agency;
  const steps = { signIn, newDevice, refresh, beginSetup, confirm, turnOnAuthenticator, turnOnSms };
  return { agency, office, user, ...steps };
}
