import { isRefusal, type Refusal } from "@shared/errors";
import { sameValues } from "@shared/rules/hours";
import { entryRecord } from "@shared/schemas/hours";
import type { LocalDraft } from "./draft-storage";

/** Hands back a verdict on the entry itself. An ended session or a throttle says nothing about it. */
export const orVerdict = <Reply>(call: Promise<Reply>): Promise<Reply | Refusal> =>
  call.catch((error: unknown) => {
    if (isRefusal(error) && [400, 404, 409, 422].includes(error.status)) return error;
    throw error;
  });

export const serverWon = ({ code }: Refusal) => code === "stale" || code === "wrong_state";

export const entryInTheWay = (refusal: Refusal) => entryRecord.safeParse(refusal.details.current).data;

/** The entry, when what is in a draft's way is an earlier save of that draft which got through after all. */
export function ownLateSave(draft: LocalDraft, outcome: unknown) {
  const current = isRefusal(outcome, "stale") ? entryInTheWay(outcome) : undefined;
  return current && draft.refused.some((values) => sameValues(values, current)) ? current : undefined;
}
