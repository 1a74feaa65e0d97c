import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryClient } from "@tanstack/react-query";
import type { PersistedClient, PersistQueryClientProviderProps } from "@tanstack/react-query-persist-client";
import { isRefusal } from "@shared/errors";
import { SECOND_MS, SIGN_IN_LIMITS } from "@shared/limits";
import { sessionData } from "./device/session-data";

// Android gives a key about 2 MB and the app 6 MB, and the lists must never crowd out a draft.
const MOST_CHARACTERS = 700_000;

/** Raise it when a cached record changes shape. The lists are then fetched anew. */
const CACHE_VERSION = "1";

type CachedQuery = PersistedClient["clientState"]["queries"][number];

const isPaged = (data: unknown): data is { pages: unknown[]; pageParams: unknown[] } =>
  typeof data === "object" && data !== null && "pages" in data;

/** A long list keeps its first page, and a list whose last refresh failed keeps what it had. */
function worthKeeping(query: CachedQuery): CachedQuery {
  const { data } = query.state;
  const kept = isPaged(data)
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;
  return {
    ...query,
    state: {
      ...query.state,
      data: kept,
      status: "success",
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

/** Keeps the most recently fetched lists that fit. */
export function serializeCapped(client: PersistedClient): string {
  let room = MOST_CHARACTERS;
  const queries = client.clientState.queries
    .map(worthKeeping)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** One user's lists. Nothing is written once `signal` says that they have left. */
export function openQueryCache(
  key: string,
  signal: AbortSignal,
): Pick<PersistQueryClientProviderProps, "client" | "persistOptions"> {
  const client = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 15 * SECOND_MS,
        gcTime: Infinity,
        retry: (failures, error) => failures < 1 && !isRefusal(error),
      },
      // Offline, an action says so at once. It is never sent later behind the user's back.
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
  const storage = {
    getItem: (name: string) => sessionData.getItem(name),
    removeItem: (name: string) => sessionData.removeItem(name),
    setItem: async (name: string, value: string) =>
      signal.aborted ? undefined : sessionData.setItem(name, value),
  };
  return {
    client,
    persistOptions: {
      persister: createAsyncStoragePersister({ storage, key, serialize: serializeCapped }),
      buster: CACHE_VERSION,
      maxAge: SIGN_IN_LIMITS.idleSessionMs,
      dehydrateOptions: {
        shouldDehydrateQuery: (query) => query.state.data !== undefined && query.meta?.isStored !== false,
      },
    },
  };
}
