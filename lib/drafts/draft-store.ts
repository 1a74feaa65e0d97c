import { createStore } from "zustand/vanilla";
import { isRefusal, Refusal } from "@shared/errors";
import { isEditable } from "@shared/rules/entry-states";
import { sameValues } from "@shared/rules/hours";
import { parsed } from "@shared/schemas/fields";
import { entryValues, type EntryValues, type TimeEntry } from "@shared/schemas/hours";
import { oneAtATime } from "@shared/turns";
import type { Api } from "../api/api";
import { draftStorage, type KeyValueStorage, type LocalDraft, type Loss } from "./draft-storage";
import { saveSwapped } from "./swaps";
import { entryInTheWay, orVerdict, ownLateSave, serverWon } from "./verdicts";

export type DraftState = { isLoaded: boolean; drafts: LocalDraft[]; losses: Loss[]; damagedKeys: string[] };

/** An entry as a form holds it: `seen` is the version that the form was opened on. */
export type Edit = { id: string; values: EntryValues; seen: string | null };

export type DraftNews = { kind: "server_won" | "refused"; id: string; workDate: string };

export type DraftSetting = {
  storage: KeyValueStorage;
  scope: string;
  api: Pick<Api, "saveEntry" | "deleteEntry" | "submitEntry">;
  /** What the server now holds under an id, told before the local copy goes. */
  onServerEntry(id: string, entry: TimeEntry | undefined): void;
  onNews(news: DraftNews): void;
};

type Outcome = TimeEntry | Refusal | undefined;

export type DraftStore = ReturnType<typeof createDraftStore>;

/** No entry has this version, so a deletion that carries it removes nothing that the phone has not seen. */
const NEVER_SEEN = new Date(0).toISOString();

/** Holds a worker's edits on the phone until the server has them. */
export function createDraftStore({ storage, scope, api, onServerEntry, onNews }: DraftSetting) {
  const disk = draftStorage(storage, scope);
  const state = createStore<DraftState>(() => ({ isLoaded: false, drafts: [], losses: [], damagedKeys: [] }));
  const [onDisk, onLine] = [oneAtATime(), oneAtATime()];
  // The version that each of our own saves led to, so that an open form never conflicts with them.
  const successors = new Map<string, string>();
  const lastOutcomes = new Map<string, Outcome>();

  function latestOwnVersion(id: string, seen: string | null): string | null {
    const successor = successors.get(`${id} ${seen}`);
    return successor ? latestOwnVersion(id, successor) : seen;
  }

  /** The screen shows a change only once it is stored. */
  const change = (id: string, update: (draft: LocalDraft | undefined) => LocalDraft | undefined) =>
    onDisk(async () => {
      const { drafts } = state.getState();
      const next = update(drafts.find((draft) => draft.id === id));
      await (next ? disk.write(next) : disk.erase({ kind: "draft", id }));
      const others = drafts.filter((draft) => draft.id !== id);
      state.setState({ drafts: (next ? [...others, next] : others).sort((a, b) => a.sequence - b.sequence) });
      return next;
    });

  const record = ({ id, values, seen }: Edit, isDeleted: boolean) =>
    change(id, (draft) => {
      const sequence = (state.getState().drafts.at(-1)?.sequence ?? 0) + 1;
      const base = draft ?? {
        version: 1,
        kind: "draft",
        id,
        seen: latestOwnVersion(id, seen),
        unacknowledged: null,
        refused: [],
      };
      const wasNeverSent = base.seen === null && !base.unacknowledged && !base.refused.length;
      if (isDeleted && wasNeverSent) return undefined;
      // What is stored must open again after a restart.
      return { ...base, sequence, values: parsed(entryValues, values), isDeleted, problem: null };
    });

  /** The loss is stored before the draft goes, and in the same turn, so that no edit slips between. */
  const concede = (id: string, refusal: Refusal) =>
    onDisk(async () => {
      const { drafts, losses } = state.getState();
      const draft = drafts.find((candidate) => candidate.id === id);
      if (!draft) return;
      const current = entryInTheWay(refusal);
      const agrees = draft.isDeleted ? !current : current && sameValues(current, draft.values);
      const lost: Loss[] =
        agrees || draft.isDeleted
          ? []
          : [{ version: 1, kind: "loss", id: `${id} ${fingerprint(draft)}`, values: draft.values }];
      for (const loss of lost) await disk.write(loss);
      onServerEntry(id, current);
      await disk.erase(draft);
      const earlier = losses.filter((loss) => loss.id !== lost[0]?.id);
      state.setState({ drafts: drafts.filter((other) => other !== draft), losses: [...earlier, ...lost] });
      if (!agrees) onNews({ kind: "server_won", id, workDate: draft.values.workDate });
    });

  /** Notes that the server holds what was `sent`, and goes on with any edit made since. */
  async function carryOn({ id, seen }: LocalDraft, stored: TimeEntry, sent: EntryValues): Promise<Outcome> {
    if (stored.updatedAt !== seen) successors.set(`${id} ${seen}`, stored.updatedAt);
    onServerEntry(id, stored);
    const left = await change(id, (held) =>
      !held || endsIn(held, sent) ? undefined : { ...held, seen: stored.updatedAt, unacknowledged: null },
    );
    return left ? push(id) : stored;
  }

  /** Sends until the server has the draft's newest values, or has said why it will not. */
  async function push(id: string): Promise<Outcome> {
    const draft = await change(
      id,
      (held) =>
        held && { ...held, unacknowledged: held.unacknowledged ?? (held.isDeleted ? null : held.values) },
    );
    if (!draft) return undefined;
    const { unacknowledged: sent, seen } = draft;
    const outcome = await orVerdict<TimeEntry | void>(
      sent
        ? api.saveEntry(id, { ...sent, updatedAt: seen })
        : api.deleteEntry({ id, updatedAt: seen ?? NEVER_SEEN }),
    );

    const late = ownLateSave(draft, outcome);
    if (late) return carryOn(draft, late, late);
    if (isRefusal(outcome) && serverWon(outcome)) return concede(id, outcome).then(() => outcome);
    if (!sent || !outcome) {
      onServerEntry(id, undefined);
      return change(id, (held) => (held?.isDeleted ? undefined : held)).then(() => undefined);
    }
    if (!isRefusal(outcome)) return carryOn(draft, outcome, sent);

    const refused = [...draft.refused.filter((values) => !sameValues(values, sent)), sent];
    const left = await change(
      id,
      (held) =>
        held && { ...held, refused, unacknowledged: null, problem: endsIn(held, sent) ? outcome.code : null },
    );
    return left?.problem ? outcome : push(id);
  }

  /** A sync that was ahead in the line may have sent the draft already, and its outcome then stands. */
  async function settle(id: string): Promise<Outcome> {
    if (state.getState().drafts.some((draft) => draft.id === id)) lastOutcomes.set(id, await push(id));
    return lastOutcomes.get(id);
  }

  /** A draft can be refused for a place that a later one gives up, so it goes again while others get through. */
  async function settleAll(): Promise<void> {
    const { drafts } = state.getState();
    for (const { id } of drafts) await settle(id);
    const left = state.getState().drafts;
    if (left.length < drafts.length || (await saveSwapped(api, left, lastOutcomes))) await settleAll();
  }

  return {
    state,
    latestOwnVersion,

    load: () =>
      onDisk(async () => {
        const { records, damagedKeys } = await disk.readAll();
        const drafts = records
          .filter((stored) => stored.kind === "draft")
          .sort((a, b) => a.sequence - b.sequence);
        state.setState({
          isLoaded: true,
          drafts,
          losses: records.filter((stored) => stored.kind === "loss"),
          damagedKeys,
        });
      }),

    save: (edit: Edit) => record(edit, false).then(() => undefined),
    remove: (edit: Edit) => record(edit, true).then(() => undefined),

    /** Stops at the first call without an answer. Refused drafts are tried again, as their cause may be gone. */
    sync: () =>
      onLine(async () => {
        const refused = () => state.getState().drafts.filter(({ problem }) => problem);
        const known = new Set(refused().map(({ id }) => id));
        await settleAll().finally(() => {
          for (const { id, values } of refused())
            if (!known.has(id)) onNews({ kind: "refused", id, workDate: values.workDate });
        });
      }),

    /** Saves at once, then syncs and submits. If it fails on the way, the values are still there as a draft. */
    async submit(edit: Edit): Promise<TimeEntry> {
      const seen = (await record(edit, false))?.seen ?? "";
      return onLine(async () => {
        const stored = await settle(edit.id);
        if (!stored || isRefusal(stored)) throw stored ?? new Refusal("stale");
        // A retry must not wipe out a rejection that the worker has yet to read.
        if (stored.status === "rejected" && (stored.reviewedAt ?? "") > seen)
          throw new Refusal("stale", { current: stored });
        const entry = isEditable(stored.status) ? await api.submitEntry(stored) : stored;
        onServerEntry(entry.id, entry);
        return entry;
      });
    },

    dismissLoss: (loss: Loss) =>
      onDisk(async () => {
        await disk.erase(loss);
        state.setState(({ losses }) => ({ losses: losses.filter(({ id }) => id !== loss.id) }));
      }),

    dismissDamage: () =>
      onDisk(async () => {
        for (const key of state.getState().damagedKeys) await disk.setAside(key);
        state.setState({ damagedKeys: [] });
      }),
  };
}

const endsIn = (draft: LocalDraft, values: EntryValues) =>
  !draft.isDeleted && sameValues(draft.values, values);

/** The same for a draft that is conceded twice because of a crash, and different for other values. */
const fingerprint = ({ values }: LocalDraft) => Object.values(values).join(" ");
