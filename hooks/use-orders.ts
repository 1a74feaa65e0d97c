import { useQuery } from "@tanstack/react-query";
import { tapSuccess } from "@/lib/device/haptics";
import { toast } from "@/lib/feedback";
import { describeConflict } from "@/lib/review";
import type { Decision } from "@shared/rules/review";
import type { Seen } from "@shared/schemas/fields";
import { useAction } from "./use-action";
import { usePagedList, useWholeList } from "./use-list";
import { useApi } from "./use-signed-in";

export const useOrders = () => usePagedList(["orders", "all"], useApi().listOrders);

export function useOrderAssignments(orderId: string) {
  const api = useApi();
  return useWholeList(["orders", orderId], (page) => api.listAssignments({ orderId, ...page }));
}

/** Under "hours", because each carries the worker's last entry on it. */
export const useOwnAssignments = () => useWholeList(["hours", "assignments"], useApi().listAssignments);

export function useCandidate(id: string) {
  const api = useApi();
  return useQuery({ queryKey: ["orders", "candidate", id], queryFn: () => api.candidate(id) });
}

export function useCandidateDecision(seen: Seen, onDone: () => void) {
  const api = useApi();
  const decide = ({ status, reason }: Decision) =>
    status === "approved"
      ? api.approve("assignments", seen).then(tapSuccess)
      : api.reject("assignments", seen, reason).then(() => undefined);
  // The refresh takes the buttons away, and with them the banner that would have said why.
  function onError(error: Error) {
    const conflict = describeConflict(error);
    if (conflict) toast(conflict, "warning");
  }
  return useAction(decide, { refreshes: ["orders"], onDone, onError });
}
