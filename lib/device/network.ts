import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";
import { SERVER_ORIGIN } from "@/constants/server";

/** Tells TanStack Query, which the rest of the app asks, about the connection and the foreground. */
export function watchNetwork(): void {
  // By default it probes an address of Google's. Any answer from our own server, even a 503, is a connection.
  NetInfo.configure({
    reachabilityUrl: `${SERVER_ORIGIN}/api/health`,
    reachabilityTest: async () => true,
    useNativeReachability: false,
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener((state) =>
      setOnline(state.isConnected !== false && state.isInternetReachable !== false),
    ),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener("change", (state) => setFocused(state === "active"));
    return () => subscription.remove();
  });
}
