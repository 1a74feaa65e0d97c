import { useInfiniteQuery, useQuery, type InfiniteData, type QueryKey } from "@tanstack/react-query";
import type { PageRequest } from "@/lib/api/api";
import { allPages } from "@/lib/api/pages";
import type { Page } from "@shared/schemas/fields";
import { useIsInFront } from "./use-screens";

type FetchPage<Item> = (page: PageRequest) => Promise<Page<Item>>;

const FIRST_PAGE = 30;

/** An item that moves while pages are fetched can be on two of them. */
const itemsOf = <Item extends { id: string }>({ pages }: InfiniteData<Page<Item>>) => [
  ...new Map(pages.flatMap((page) => page.items).map((item) => [item.id, item])).values(),
];

/** A small first page opens the screen quickly on bad reception. */
export function usePagedList<Item extends { id: string }>(
  queryKey: QueryKey,
  fetchPage: FetchPage<Item>,
  { laterPages = 100, isStored = true } = {},
) {
  const { data, error, isPaused, refetch, hasNextPage, isFetching, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam: cursor }) =>
      fetchPage(cursor ? { cursor, limit: laterPages } : { limit: FIRST_PAGE }),
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
    select: itemsOf<Item>,
    meta: { isStored },
    subscribed: useIsInFront(),
  });
  const canLoadMore = hasNextPage && !isFetching && !isPaused && !error;
  return {
    data,
    error,
    isPaused,
    refetch,
    isComplete: Boolean(data) && !hasNextPage,
    canLoadMore,
    loadMore: () => void (canLoadMore && fetchNextPage()),
  };
}

export type PagedList<Item extends { id: string }> = ReturnType<typeof usePagedList<Item>>;

export const useWholeList = <Item>(queryKey: QueryKey, fetchPage: FetchPage<Item>) =>
  useQuery({ queryKey, queryFn: () => allPages(fetchPage), subscribed: useIsInFront() });
