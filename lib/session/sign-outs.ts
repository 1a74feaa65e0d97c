import { isRefusal } from "@shared/errors";
import { oneAtATime } from "@shared/turns";
import { connect } from "../api/backend";
import { stored } from "./stored-session";

// The keychain takes about 2 kB a value.
const MOST_WAITING = 30;

const [inTurn, oneRound] = [oneAtATime(), oneAtATime()];

const changeQueue = (change: (waiting: string[]) => string[]) =>
  inTurn(async () => {
    const waiting = change((await stored.signOuts.read()) ?? []).slice(-MOST_WAITING);
    await (waiting.length ? stored.signOuts.write(waiting) : stored.signOuts.erase());
  });

export const queueSignOut = (refreshToken: string) => changeQueue((waiting) => [...waiting, refreshToken]);

/** Tells the server of each sign-out. One that gets no answer waits for the next round. */
export const sendSignOuts = () =>
  oneRound(async () => {
    for (const refreshToken of (await stored.signOuts.read()) ?? []) {
      const isOver = await connect({ tokens: { accessToken: "", refreshToken } })
        .signOut()
        .then(() => true, isRefusal);
      if (isOver) await changeQueue((waiting) => waiting.filter((token) => token !== refreshToken));
    }
  });
