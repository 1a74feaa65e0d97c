import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import { lazy, Suspense, useEffect } from "react";
import { KeyboardAvoidingView, Platform, View } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { DialogHost, ToastHost } from "@/components/ui/feedback";
import { Spinner } from "@/components/ui/icon";
import { clearFeedback } from "@/lib/feedback";
import { startSession } from "@/lib/session/session";
import { useSession } from "@/lib/session/session-state";
import { CodeCheck } from "./entry/code-check";
import { SignIn } from "./entry/sign-in";
import { Unlock } from "./entry/unlock";

// Fetched apart on web, so that signing in does not wait for the rest of the app.
const Workspace = lazy(() => import("./workspace"));

// The entry screens cache nothing. Each user gets a client of their own.
const entryClient = new QueryClient();

const Waiting = () => (
  <View className="flex-1 justify-center">
    <Spinner />
  </View>
);

function CurrentPhase() {
  const session = useSession();
  switch (session.phase) {
    case "starting":
      return <Waiting />;
    case "signedOut":
      return <SignIn start={session} />;
    case "awaitingCode":
      return <CodeCheck waiting={session} />;
    case "locked":
      return <Unlock user={session.user} />;
    case "signedIn":
      return <Workspace key={session.user.id} session={session} />;
  }
}

export function Root() {
  useEffect(() => {
    void startSession();
    return useSession.subscribe((state, before) => state.phase !== before.phase && clearFeedback());
  }, []);
  return (
    <SafeAreaProvider>
      <QueryClientProvider client={entryClient}>
        <KeyboardAvoidingView
          behavior="padding"
          enabled={Platform.OS === "android"}
          className="flex-1 bg-page"
        >
          <Suspense fallback={<Waiting />}>
            <CurrentPhase />
          </Suspense>
          <ToastHost />
          <DialogHost />
        </KeyboardAvoidingView>
        <StatusBar style="auto" />
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
