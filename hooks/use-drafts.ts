import AsyncStorage from "@react-native-async-storage/async-storage";
import { focusManager, onlineManager, useQueryClient, type QueryClient } from "@tanstack/react-query";
import { createContext, use, useEffect, useState } from "react";
import { useStore } from "zustand";
import { createDraftStore, type DraftStore } from "@/lib/drafts/draft-store";
import { toast } from "@/lib/feedback";
import { t } from "@/lib/i18n";
import { showDate } from "@/lib/i18n/format";
import type { SignedIn } from "@/lib/session/session-state";
import { scopeFor } from "@/lib/session/stored-session";
import { SECOND_MS } from "@shared/limits";
import { monthOf } from "@shared/rules/wall-clock";
import type { TimeEntry } from "@shared/schemas/hours";
import { toastFailure } from "./use-action";

const RETRY_MS = 20 * SECOND_MS;

export const monthKey = (month: string) => ["hours", "month", month];

export const DraftsContext = createContext<DraftStore | undefined>(undefined);

export function useDraftStore(): DraftStore {
  const store = use(DraftsContext);
  if (!store) throw new Error("Only for the screens after sign-in");
  return store;
}

export const useDrafts = () => useStore(useDraftStore().state);

/** A failure leaves the drafts marked as not synced, and the next round tries again. */
export function syncSoon(store: DraftStore): void {
  if (onlineManager.isOnline() && store.state.getState().drafts.length) store.sync().catch(() => undefined);
}

function cacheUpdater(client: QueryClient) {
  let refresh: ReturnType<typeof setTimeout> | undefined;
  return (id: string, entry: TimeEntry | undefined) => {
    // A month fetched before this write would hide it again.
    void client.cancelQueries({ queryKey: ["hours"] });
    for (const [key, entries] of client.getQueriesData<TimeEntry[]>({ queryKey: ["hours", "month"] })) {
      const added = entry && key.at(-1) === monthOf(entry.workDate) ? [entry] : [];
      const others = entries?.filter((other) => other.id !== id);
      if (others && (added.length || others.length !== entries?.length))
        client.setQueryData(key, [...others, ...added]);
    }
    clearTimeout(refresh);
    refresh = setTimeout(() => void client.invalidateQueries({ queryKey: ["hours"] }), 200);
  };
}

/** Opens the user's drafts, and syncs them whenever there may be a connection again. */
export function useOpenDrafts({ user, api, signal }: SignedIn): DraftStore {
  const client = useQueryClient();
  const [store] = useState(() =>
    createDraftStore({
      storage: AsyncStorage,
      scope: scopeFor(user),
      api,
      onServerEntry: cacheUpdater(client),
      onNews({ kind, workDate }) {
        if (!signal.aborted) toast(t(`sync.toast.${kind}`, { date: showDate(workDate, "day") }), "warning");
      },
    }),
  );

  useEffect(() => {
    const sync = () => syncSoon(store);
    store.load().then(sync, toastFailure);
    const timer = setInterval(
      () => store.state.getState().drafts.some((draft) => !draft.problem) && sync(),
      RETRY_MS,
    );
    const stops = [onlineManager.subscribe(sync), focusManager.subscribe(sync), () => clearInterval(timer)];
    return () => stops.forEach((stop) => stop());
  }, [store]);

  return store;
}
