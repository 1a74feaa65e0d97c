import { randomUUID } from "node:crypto";
import { vi } from "vitest";
import { Unanswered } from "@/lib/api/api";
import { createDraftStore } from "@/lib/drafts/draft-store";
import { entryValues } from "./agency";
import { fakeBackend, staffed } from "./backends";
import { memoryStorage } from "./memory-storage";

/** A draft store on the fake. Its calls and its disk are spies, so that a test can make one fail. */
export async function draftPhone() {
  const agency = await staffed(fakeBackend());
  const { worker, assignment } = agency;
  const api = {
    saveEntry: vi.fn(worker.saveEntry),
    deleteEntry: vi.fn(worker.deleteEntry),
    submitEntry: vi.fn(worker.submitEntry),
  };
  const [disk, onDisk, news, onServerEntry] = [new Map(), vi.fn(), [], vi.fn()];

  async function restart(scope = `https://hours.example.test ${worker.id}`) {
    const storage = memoryStorage(disk, onDisk);
    const store = createDraftStore({ storage, scope, api, onServerEntry, onNews: (item) => news.push(item) });
    await store.load();
    return { ...store, held: store.state.getState };
  }

  return {
    ...{ ...agency, api, disk, onDisk, news, onServerEntry, restart },
    store: await restart(),
    edit: (values, { id = randomUUID(), updatedAt = null } = {}) => ({
      id,
      seen: updatedAt,
      values: entryValues(assignment.id, values),
    }),
    onServer: async () => (await worker.listOwnHours({})).items,
    loseNextReply: (call) =>
      api[call].mockImplementationOnce(async (...input) => {
        await worker[call](...input);
        throw new Unanswered("failed");
      }),
  };
}
