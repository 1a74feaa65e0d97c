import { onlineManager } from "@tanstack/react-query";
import { useState } from "react";

/** Spins for a pull alone, and not for every refresh in the background. */
export function useRefreshing(refresh: (() => Promise<unknown>) | undefined) {
  const [refreshing, setRefreshing] = useState(false);
  function onRefresh() {
    if (!refresh || !onlineManager.isOnline()) return;
    setRefreshing(true);
    void refresh().finally(() => setRefreshing(false));
  }
  return { refreshing, onRefresh };
}
