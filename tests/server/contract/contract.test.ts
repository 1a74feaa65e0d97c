import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { fakeBackend, realBackend, staffed } from "../../support/backends";
import { stillClock } from "../../support/still-clock";
import { startServerInJune } from "../../support/server-in-june";
import { hoursContract } from "./hours";
import { plainContract } from "./plain";
import { withCheckedReplies } from "./replies";
import { signInContract } from "./sign-in";

const texts = [];
let server;
beforeAll(
  async () => (server = await startServerInJune({}, { sms: async (_to, text) => void texts.push(text) })),
);
afterAll(() => server.stop());

const BACKENDS = {
  "the fake": fakeBackend,
  "the server": async () => ({
    ...(await realBackend(server.url)),
    lastSmsCode: () => texts.at(-1).match(/\d{6}/)[0],
  }),
};

describe.each(Object.keys(BACKENDS))("%s", (name) => {
  const answered = new Set();
  const open = async () => staffed(withCheckedReplies(await BACKENDS[name](), answered));
  const wait = stillClock();

  signInContract(open, wait);
  hoursContract(open);
  plainContract(open);

  test("has answered every call of the interface above", async () => {
    expect([...answered].sort()).toEqual(Object.keys((await BACKENDS[name]()).connect()).sort());
  });
});
