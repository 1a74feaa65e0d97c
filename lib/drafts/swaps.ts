import { isRefusal } from "@shared/errors";
import { LIMITS } from "@shared/limits";
import type { Api } from "../api/api";
import type { LocalDraft } from "./draft-storage";
import { entryInTheWay, orVerdict } from "./verdicts";

/**
 * Drafts that trade places are each refused for the other's old times, so they are sent as one save.
 * Tells whether any got through.
 */
export async function saveSwapped(
  api: Pick<Api, "saveEntry">,
  drafts: readonly LocalDraft[],
  lastOutcomes: ReadonlyMap<string, unknown>,
): Promise<boolean> {
  const stuck = drafts.flatMap(({ id, values, seen, problem }) =>
    problem === "overlap" && seen ? { ...values, id, updatedAt: seen } : [],
  );

  for (const first of stuck) {
    const together: typeof stuck = [];
    let outcome = lastOutcomes.get(first.id);
    while (isRefusal(outcome, "overlap") && together.length < LIMITS.entriesTogether) {
      const blocking = entryInTheWay(outcome)?.id;
      const next = stuck.find(({ id }) => id === blocking);
      if (!next || next === first || together.includes(next)) break;
      together.push(next);
      outcome = await orVerdict(api.saveEntry(first.id, { ...first, together }));
      if (!isRefusal(outcome)) return true;
    }
  }
  return false;
}
