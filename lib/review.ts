import { createStore } from "zustand/vanilla";
import { chunks } from "@shared/collections";
import { isRefusal } from "@shared/errors";
import { LIMITS } from "@shared/limits";
import type { Decision } from "@shared/rules/review";
import type { BulkResult, Seen } from "@shared/schemas/fields";
import type { Api } from "./api/api";
import { toast } from "./feedback";
import { t } from "./i18n";
import { describeFailure, isDropped } from "./i18n/failures";

/** What has happened to a card since the list was fetched. */
export type CardState =
  | { step: "rejecting"; reason: string }
  | { step: "decided"; status: Decision["status"]; isConfirmed: boolean }
  | { step: "putBack"; decision: Decision; error: unknown }
  | { step: "overtaken"; text: string };

export type Review = ReturnType<typeof createReview>;

/** By version, so that a choice never carries over to values that the customer has not seen. */
export const versionOf = ({ id, updatedAt }: Seen) => `${id} ${updatedAt}`;

/** "Select all" must not approve what the customer has begun to reject. */
const isSelectable = (card: CardState | undefined) =>
  !card || (card.step === "putBack" && card.decision.status === "approved");

type Standing = { status: string; reviewerName?: string | null };

export const describeDecision = ({ status, reviewerName }: Standing) =>
  t(status === "rejected" ? "review.by.rejected" : "review.by.approved", {
    name: reviewerName ?? t("review.colleague"),
  });

/** Words a 409 or 404 on a decision: somebody got there first. Other failures get nothing. */
export function describeConflict(error: unknown): string | undefined {
  if (isRefusal(error, "wrong_state"))
    return t("review.tooLate", { decision: describeDecision(error.details.current as Standing) });
  if (isRefusal(error, "stale")) return t("review.changed");
  return isRefusal(error, "not_found") ? describeFailure(error) : undefined;
}

export function describeBulk(results: readonly BulkResult[]): string {
  const outcomeOf = ({ ok, code }: BulkResult) =>
    ok ? "approved" : code === "wrong_state" ? "decided" : code === "stale" ? "changed" : "gone";
  return (["approved", "decided", "changed", "gone"] as const)
    .map((outcome) => ({ outcome, count: results.filter((result) => outcomeOf(result) === outcome).length }))
    .filter(({ outcome, count }) => count || outcome === "approved")
    .map(({ outcome, count }) => t(`inbox.result.${outcome}`, { count }))
    .join(", ");
}

/** A customer's pass through one list. Each card follows its own state, so a tap costs the same in any length of list. */
export function createReview(
  kind: "hours" | "expenses",
  api: Pick<Api, "approve" | "reject" | "approveMany">,
  listener: { onApproved(): void; onChange(isListOutdated: boolean): void },
) {
  const state = createStore(() => ({
    selected: new Set<string>(),
    cards: new Map<string, CardState | undefined>(),
  }));

  function select(items: readonly Seen[], isSelected: boolean, before = state.getState().selected): void {
    const selected = new Set(before);
    for (const version of items.map(versionOf)) {
      if (isSelected && isSelectable(state.getState().cards.get(version))) selected.add(version);
      else selected.delete(version);
    }
    state.setState({ selected });
  }

  function setCards(items: readonly Seen[], card: CardState | undefined): void {
    const cards = new Map(state.getState().cards);
    for (const item of items) cards.set(versionOf(item), card);
    state.setState({ cards });
    if (card && items.some((item) => state.getState().selected.has(versionOf(item)))) select(items, false);
  }

  return {
    state,
    /** Selects those of the items that can be, or clears them if they all are. */
    toggle(items: readonly Seen[]): void {
      const { selected, cards } = state.getState();
      const isLeftOut = (version: string) => isSelectable(cards.get(version)) && !selected.has(version);
      select(items, items.map(versionOf).some(isLeftOut));
    },
    selectOnly: (items: readonly Seen[]) => select(items, true, new Set()),
    setCard: (item: Seen, card: CardState | undefined) => setCards([item], card),

    /** Shows the decision at once, and puts the card back if the server does not take it. */
    async decide(item: Seen, decision: Decision): Promise<void> {
      const { status } = decision;
      setCards([item], { step: "decided", status, isConfirmed: false });
      try {
        await (status === "approved" ? api.approve(kind, item) : api.reject(kind, item, decision.reason));
        setCards([item], { step: "decided", status, isConfirmed: true });
        if (status === "approved") listener.onApproved();
        listener.onChange(false);
      } catch (error) {
        const text = describeConflict(error);
        setCards([item], text ? { step: "overtaken", text } : { step: "putBack", decision, error });
        // The card may have been scrolled out of sight by now.
        if (!isDropped(error))
          toast(text ?? t("review.putBack", { reason: describeFailure(error) }), "warning");
        if (text) listener.onChange(isRefusal(error, "stale"));
      }
    },

    async approveAll(items: readonly Seen[]): Promise<BulkResult[]> {
      const results: BulkResult[] = [];
      for (const batch of chunks(items, LIMITS.bulkItems)) {
        results.push(
          ...(
            await api.approveMany(
              kind,
              batch.map(({ id, updatedAt }) => ({ id, updatedAt })),
            )
          ).results,
        );
      }
      setCards(
        items.filter((_, at) => results[at]?.ok),
        { step: "decided", status: "approved", isConfirmed: true },
      );
      select(items, false);
      if (results.some((result) => result.ok)) listener.onApproved();
      listener.onChange(true);
      return results;
    },
  };
}
