import type { FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { EntryPage } from "@/components/entry/entry-page";
import { Button } from "@/components/ui/button";
import { toastFailure } from "@/hooks/use-action";
import { signOut } from "@/lib/session/session";
import { useSession } from "@/lib/session/session-state";

/** Signing out is the way past a cached list that a screen cannot draw. It keeps the drafts. */
export function Crash({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const isSignedIn = useSession(({ phase }) => phase === "signedIn");
  return (
    <EntryPage title={t("crash.title")} lead={t("crash.hint")}>
      <Button icon="refresh-cw" label={t("retry")} onPress={resetErrorBoundary} />
      {isSignedIn && (
        <Button look="outline" label={t("signOut.action")} onPress={() => signOut().catch(toastFailure)} />
      )}
    </EntryPage>
  );
}
