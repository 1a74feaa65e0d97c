import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useBiometricsOffer } from "@/hooks/use-biometrics";
import { DraftsContext, useOpenDrafts } from "@/hooks/use-drafts";
import { useProfileSync } from "@/hooks/use-profile";
import { SignedInContext, useSignedIn } from "@/hooks/use-signed-in";
import { openQueryCache } from "@/lib/query-cache";
import type { SignedIn } from "@/lib/session/session-state";
import { cacheKeyFor } from "@/lib/session/stored-session";
import { Navigator } from "./navigator";

function WithDrafts() {
  useProfileSync();
  useBiometricsOffer();
  return (
    <DraftsContext value={useOpenDrafts(useSignedIn())}>
      <Navigator />
    </DraftsContext>
  );
}

/** All that belongs to one signed-in user, and goes when they do. */
export function Workspace({ session }: { session: SignedIn }) {
  const [cache] = useState(() => openQueryCache(cacheKeyFor(session.user), session.signal));
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SignedInContext value={session}>
        <PersistQueryClientProvider {...cache}>
          <WithDrafts />
        </PersistQueryClientProvider>
      </SignedInContext>
    </GestureHandlerRootView>
  );
}
