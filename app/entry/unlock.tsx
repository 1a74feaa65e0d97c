import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { EntryPage } from "@/components/entry/entry-page";
import { Button } from "@/components/ui/button";
import { Failure } from "@/components/ui/notice";
import { useAction } from "@/hooks/use-action";
import { askBiometrics, hasBiometrics } from "@/lib/device/biometrics";
import { resume, showSignIn } from "@/lib/session/session";
import type { Profile } from "@shared/schemas/auth";

export function Unlock({ user }: { user: Profile }) {
  const { t } = useTranslation();
  const fallback = { username: user.username, lockedUser: user };
  const { run, isPending, error } = useAction(async () => {
    const outcome = (await hasBiometrics()) ? await askBiometrics(t("unlock.title"), t("cancel")) : "failed";
    if (outcome === "passed") await resume(user);
    if (outcome === "failed") await showSignIn({ ...fallback, notice: "biometrics_failed" });
  });
  useEffect(() => run(), [run]);
  return (
    <EntryPage title={t("unlock.title")} lead={t("unlock.lead")}>
      <Failure error={error} />
      <Button icon="unlock" label={t("unlock.title")} onPress={run} busy={isPending} />
      <Button look="outline" label={t("unlock.password")} onPress={() => showSignIn(fallback)} />
    </EntryPage>
  );
}
