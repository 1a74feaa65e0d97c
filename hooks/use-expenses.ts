import type { ReviewStatus } from "@shared/vocabulary";
import { usePagedList } from "./use-list";
import { useApi } from "./use-signed-in";

export const EXPENSES_KEY = ["expenses"];

export function useExpenses(status: ReviewStatus | undefined) {
  const api = useApi();
  return usePagedList([...EXPENSES_KEY, status ?? "all"], (page) => api.listExpenses({ status, ...page }));
}
