import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { tapSuccess } from "@/lib/device/haptics";
import { createReview } from "@/lib/review";
import { LIMITS } from "@shared/limits";
import type { Expense } from "@shared/schemas/expenses";
import type { Page } from "@shared/schemas/fields";
import type { PageRequest } from "@/lib/api/api";
import { usePagedList } from "./use-list";
import { useIsInFront } from "./use-screens";
import { useApi } from "./use-signed-in";

export const useInboxCounts = () =>
  useQuery({ queryKey: ["inbox", "counts"], queryFn: useApi().inboxCounts, subscribed: useIsInFront() });

/** Opens on its first page and then fetches the rest, because "select all" must mean all. */
function usePendingList<Item extends { id: string }>(
  kind: string,
  fetchPage: (page: PageRequest) => Promise<Page<Item>>,
) {
  const list = usePagedList(["inbox", "pending", kind], fetchPage, { laterPages: LIMITS.pageSize });
  const { canLoadMore, loadMore } = list;
  useEffect(() => {
    if (canLoadMore) loadMore();
  });
  return list;
}

export function usePendingHours() {
  const api = useApi();
  return usePendingList("hours", (page) => api.listHoursToReview({ status: "pending", ...page }));
}

export function usePendingExpenses() {
  const api = useApi();
  return usePendingList<Expense>("expenses", (page) => api.listExpenses({ status: "pending", ...page }));
}

export function useDecidedHours(status: "approved" | "rejected", worker: string) {
  const api = useApi();
  const fetchPage = (page: PageRequest) =>
    api.listHoursToReview({ status, worker: worker || undefined, ...page });
  return usePagedList(["inbox", "decided", status, worker], fetchPage, { isStored: !worker });
}

export function useReview(kind: "hours" | "expenses") {
  const [api, client] = [useApi(), useQueryClient()];
  const [review] = useState(() =>
    createReview(kind, api, {
      onApproved: tapSuccess,
      onChange(isListOutdated) {
        // A decided card stays in its place, or the next one would slide under a second tap.
        void client.invalidateQueries({
          queryKey: ["inbox"],
          refetchType: isListOutdated ? "active" : "none",
        });
        void client.refetchQueries({ queryKey: ["inbox", "counts"] });
      },
    }),
  );
  return review;
}
