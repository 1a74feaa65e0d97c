import { QueryClient, QueryClientProvider, queryOptions, useQuery } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { KeyboardAvoidingView, Platform, View } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { DialogHost, ToastHost } from "@/components/ui/feedback";
import { Spinner } from "@/components/ui/icon";
import { OfflineBanner } from "@/components/ui/notice";
import { reportCrash } from "@/lib/device/crash-reports";
import { clearFeedback } from "@/lib/feedback";
import { startSession } from "@/lib/session/session";
import { useSession, type SignedIn } from "@/lib/session/session-state";
import { CodeCheck } from "./entry/code-check";
import { Crash } from "./entry/crash";
import { SignIn } from "./entry/sign-in";
import { Unlock } from "./entry/unlock";

// The entry screens cache no data. Each user gets a client of their own.
const entryClient = new QueryClient();

// Loaded apart, so that signing in does not wait for the rest of the app. Unlike `lazy`, a query tries again.
const workspaceCode = queryOptions({
  queryKey: ["workspace"],
  queryFn: async () => (await import("./workspace")).Workspace,
  networkMode: "offlineFirst",
  retry: 1,
  staleTime: Infinity,
  gcTime: Infinity,
});

const loadWorkspace = () => void entryClient.prefetchQuery(workspaceCode);

const Waiting = () => (
  <View className="flex-1 justify-center gap-4 p-4">
    <Spinner />
    <OfflineBanner />
  </View>
);

function LoadedWorkspace({ session }: { session: SignedIn }) {
  const { data: Workspace } = useQuery({ ...workspaceCode, throwOnError: true });
  return Workspace ? <Workspace session={session} /> : <Waiting />;
}

function CurrentPhase() {
  const session = useSession();
  switch (session.phase) {
    case "starting":
      return <Waiting />;
    case "signedOut":
      return <SignIn start={session} onBegin={loadWorkspace} />;
    case "awaitingCode":
      return <CodeCheck waiting={session} />;
    case "locked":
      return <Unlock user={session.user} />;
    case "signedIn":
      return <LoadedWorkspace key={session.user.id} session={session} />;
  }
}

export function Root() {
  const phase = useSession((session) => session.phase);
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
          <ErrorBoundary
            FallbackComponent={Crash}
            onError={reportCrash}
            resetKeys={[phase]}
            onReset={() => entryClient.resetQueries()}
          >
            <CurrentPhase />
          </ErrorBoundary>
          <ToastHost />
          <DialogHost />
        </KeyboardAvoidingView>
        <StatusBar style="auto" />
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
