import { useQueries, useQuery } from "@tanstack/react-query";
import type { Api } from "@/lib/api/api";
import { allPages } from "@/lib/api/pages";
import { tapSuccess } from "@/lib/device/haptics";
import { shownEntries, type ShownEntry } from "@/lib/drafts/shown-entries";
import type { ErrorCode } from "@shared/errors";
import { REST_LOOKBACK_DAYS } from "@shared/rules/hours";
import { daysAfter, monthOf, monthsAfter } from "@shared/rules/wall-clock";
import { useAction } from "./use-action";
import { monthKey, useDrafts, useDraftStore } from "./use-drafts";
import { useWholeList } from "./use-list";
import { useIsInFront } from "./use-screens";
import { useApi, useZone } from "./use-signed-in";

const monthQuery = (api: Api, month: string) => ({
  queryKey: monthKey(month),
  queryFn: () => allPages((page) => api.listOwnHours({ month, ...page })),
});

/** The entries of the months from one date to another, with this phone's edits on top. */
function useEntries(month: string, first: string, last: string) {
  const [api, zone, { drafts }, subscribed] = [useApi(), useZone(), useDrafts(), useIsInFront()];
  const query = useQuery({ ...monthQuery(api, month), subscribed });
  const otherMonths = [...new Set([monthOf(first), monthOf(last)])].filter((other) => other !== month);
  const others = useQueries({ queries: otherMonths.map((other) => monthQuery(api, other)), subscribed });
  const stored = [query, ...others].flatMap(({ data }) => data ?? []);
  return { query, entries: shownEntries(stored, drafts, zone) };
}

/** The grid shows whole weeks, so the months on either side are fetched too, and are ready for a swipe. */
export const useMonthHours = (month: string) =>
  useEntries(month, monthsAfter(month, -1), monthsAfter(month, 1));

/** A day with the entries near enough to overlap it or cut into its rest. */
export const useDayHours = (date: string) =>
  useEntries(monthOf(date), daysAfter(date, -REST_LOOKBACK_DAYS), daysAfter(date, 1));

export function useRejectedEntries() {
  const api = useApi();
  return useWholeList(["hours", "rejected"], (page) => api.listOwnHours({ status: "rejected", ...page }));
}

export const useMonthTotals = () => useWholeList(["hours", "totals"], useApi().listMonthTotals);

export function useEntryHistory(id: string) {
  const api = useApi();
  return useWholeList(["hours", "history", id], (page) => api.entryHistory(id, page));
}

export type SubmitResult = { entry: ShownEntry; code?: ErrorCode };

/** Submits the drafts as the worker saw them, after syncing those that were only on the phone. */
export function useSubmitDrafts() {
  const [api, store] = [useApi(), useDraftStore()];
  async function submit(entries: ShownEntry[]): Promise<SubmitResult[]> {
    await store.sync();
    const problems = new Map(
      store.state.getState().drafts.map((draft) => [draft.id, draft.problem ?? "stale"]),
    );
    const items = entries.flatMap(({ id, seen }) => {
      const updatedAt = store.latestOwnVersion(id, seen);
      return updatedAt && !problems.has(id) ? { id, updatedAt } : [];
    });
    const { results } = await api.submitEntries(items);
    return entries.map((entry) => {
      const result = results.find(({ id }) => id === entry.id);
      return { entry, code: result ? result.code : (problems.get(entry.id) ?? "stale") };
    });
  }
  return useAction(submit, {
    refreshes: ["hours"],
    onDone: (results) => results.some(({ code }) => !code) && tapSuccess(),
  });
}
