import { createDraftStore } from "@/lib/drafts/draft-store";
import { shownEntries } from "@/lib/drafts/shown-entries";
import { DAY_MS } from "@shared/limits";
import { valuesOf } from "@shared/rules/hours";
import { daysAfter, monthOf } from "@shared/rules/wall-clock";
import { seen } from "../../support/agency";
import { memoryStorage } from "../../support/memory-storage";
import { COPENHAGEN } from "../../support/rules";
import { ignoreExpected, Killed } from "./world";

const TIMES = ["06:00-10:00", "09:00-13:00", "10:00-14:00", "14:00-18:00", "18:00-22:00", "22:00-06:00"];

/** A worker with one phone. Each action is one step of the simulation. */
export async function createPhone(world, ledger, { name, tokens, assignmentId }) {
  const device = { tokens, clockError: 0 };
  const [disk, cache] = [new Map(), new Map()];
  let store, api, openForm, interruption;
  let lastId = 0;

  async function start() {
    let isDead = false;
    // A killed app does nothing more, on the disk or on the line.
    device.tick = async (diskOperation) => {
      if (interruption && interruption.after-- <= 0 && (interruption.kills || !diskOperation)) {
        const { kills } = interruption;
        interruption = undefined;
        world.note(kills ? "restart during a sync" : "edit during a sync");
        if (kills) isDead = true;
        else await edit();
      }
      if (isDead) throw new Killed();
    };
    [device.client, openForm] = [];
    api = world.connect(device);
    store = createDraftStore({
      api,
      scope: name,
      storage: memoryStorage(disk, device.tick),
      onServerEntry: (id, entry) => (entry ? cache.set(id, entry) : cache.delete(id)),
      onNews: ({ kind }) => world.note(kind),
    });
    await store.load();
  }

  const shown = () => shownEntries([...cache.values()], store.state.getState().drafts, COPENHAGEN);
  const recent = (...statuses) =>
    world.pick(
      shown()
        .filter(({ status }) => statuses.includes(status))
        .slice(-4),
    );

  function typedTimes() {
    const [startTime, endTime] = world.pick(TIMES).split("-");
    return { workDate: daysAfter(world.today, -world.below(2)), startTime, endTime };
  }

  function newEntry() {
    const id = `${name}-0000-4000-8000-${String(++lastId).padStart(12, "0")}`;
    return { id, seen: null, assignmentId, breakMinutes: 30, note: null, ...typedTimes() };
  }

  /** Every edit gets a note of its own, by which the ledger follows it. */
  async function type(entry, action = "save", times = world.oneIn(3) && typedTimes()) {
    const values = { ...valuesOf(entry), ...times, note: ledger.typed(name, entry) };
    openForm = { ...entry, ...values };
    await store[action]({ id: entry.id, seen: entry.seen, values });
  }

  const edit = () => type((world.oneIn(3) && openForm) || recent("draft", "rejected") || newEntry());

  async function remove(entry) {
    if (!entry) return;
    openForm = undefined;
    ledger.deleted(name, entry);
    await store.remove({ ...entry, values: valuesOf(entry) });
  }

  const placeOf = ({ workDate, startTime, endTime }) => ({ workDate, startTime, endTime });
  const syncedDrafts = () => shown().filter(({ status, isSynced }) => status === "draft" && isSynced);

  async function syncInterrupted(kills) {
    interruption = { kills, after: world.below(6) };
    await store.sync().catch(ignoreExpected);
    interruption = undefined;
    if (kills) await start();
  }

  await start();
  return {
    name,
    held: () => store.state.getState(),
    sync: () => store.sync(),
    actions: [
      () => type(newEntry()),
      edit,
      edit,
      () => store.sync(),
      () => store.sync(),
      () => syncInterrupted(true),
      () => syncInterrupted(false),
      () => type(recent("draft", "rejected") ?? newEntry(), "submit"),
      async function resubmitRejected() {
        const [entry] = (await api.listOwnHours({ status: "rejected" })).items.slice(-1);
        if (!entry) return;
        cache.set(entry.id, entry);
        await type(shown().find(({ id }) => id === entry.id) ?? newEntry(), "submit");
      },
      async function submitAgain() {
        if (openForm) await store.submit({ ...openForm, values: valuesOf(openForm) });
      },
      () => remove(shown().find(({ problem, status }) => problem && status === "draft") ?? recent("draft")),
      async function doubleAndDeleteBoth() {
        const [first, second] = [syncedDrafts().at(-1), newEntry()];
        if (!first) return;
        device.isInDeadZone = true;
        await type(second, "submit", placeOf(first)).catch(ignoreExpected);
        device.isInDeadZone = false;
        await store.sync().catch(ignoreExpected);
        for (const { id } of [first, second]) await remove(shown().find((entry) => entry.id === id));
        await store.sync().catch(ignoreExpected);
      },
      async function swapTimes() {
        const [first, second] = syncedDrafts().slice(-2);
        if (!second) return;
        await type(first, "save", placeOf(second));
        await type(second, "save", placeOf(first));
      },
      async function refresh() {
        for (const entry of (await api.listOwnHours({ month: monthOf(world.today), limit: 500 })).items)
          cache.set(entry.id, entry);
      },
      async function dismissLoss() {
        const [loss] = store.state.getState().losses;
        if (!loss) return;
        ledger.told(loss.values.note);
        await store.dismissLoss(loss);
      },
      async function restartWithWrongClock() {
        world.note("restart with a wrong clock");
        device.clockError = world.pick([-400, -1, 3, 400]) * DAY_MS;
        await start();
      },
    ],
  };
}

/** A customer's contact, who decides on an inbox that may be long out of date. */
export function createApprover(world, ledger, { id, tokens }) {
  const api = world.connect({ tokens, clockError: 0 });
  let inbox = [];
  const earlierCards = [];

  const deciding = (count, decide) => async () => {
    const entries = inbox.splice(world.below(inbox.length), count);
    if (!entries.length) return void (inbox = (await api.listHoursToReview({ status: "pending" })).items);
    earlierCards.push(...entries);
    await decide(entries).catch((error) => {
      // After no answer the cards are put back.
      if (!error.code) inbox.push(...entries);
      throw error;
    });
  };
  const approving = (entries) => entries.map((entry) => (ledger.approves(id, entry), seen(entry)));

  return {
    actions: [
      deciding(1, (entries) => api.approve("hours", ...approving(entries))),
      deciding(3, (entries) => api.approveMany("hours", approving(entries))),
      deciding(1, ([entry]) => api.reject("hours", entry, "Wrong site")),
      deciding(1, ([entry]) => api.reject("hours", entry, "Wrong times")),
      async function approveOnForgottenScreen() {
        for (const card of approving(earlierCards.slice(-3))) {
          await api.approve("hours", card).catch((error) => {
            ignoreExpected(error);
            if (error.code) world.note(`decision refused as ${error.code}`);
          });
        }
      },
    ],
  };
}
