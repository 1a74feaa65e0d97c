import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Card, CardTitle, LinkCard, Section } from "@/components/ui/card";
import { Segments, Toggle } from "@/components/ui/choices";
import { Page, PageTitle } from "@/components/ui/page";
import { toastFailure } from "@/hooks/use-action";
import { useBiometricsSwitch } from "@/hooks/use-biometrics";
import { useDrafts } from "@/hooks/use-drafts";
import { useNotificationSwitch } from "@/hooks/use-notifications";
import { useScreens } from "@/hooks/use-screens";
import { useSignedIn } from "@/hooks/use-signed-in";
import { confirm } from "@/lib/feedback";
import { language } from "@/lib/i18n";
import { dotted } from "@/lib/i18n/format";
import { choose, signOut } from "@/lib/session/session";

// Each language is named in itself, so that it can be found from the other.
const LANGUAGE_OPTIONS = [
  { value: "da", label: "Dansk" },
  { value: "en", label: "English" },
] as const;

export function Settings({ isTab = false }: { isTab?: boolean }) {
  const { t } = useTranslation();
  const screens = useScreens();
  const { user } = useSignedIn();
  const { drafts } = useDrafts();
  const biometrics = useBiometricsSwitch();
  const shiftReminders = useNotificationSwitch("shiftReminders");
  const approvalUpdates = useNotificationSwitch("approvalUpdates");

  async function askToSignOut() {
    const body = drafts.length ? t("signOut.drafts", { count: drafts.length }) : undefined;
    if (await confirm({ title: t("signOut.title"), body, confirm: t("signOut.action"), isDestructive: true }))
      await signOut().catch(toastFailure);
  }

  return (
    <Page
      header={
        isTab && <PageTitle title={t("tab.settings")} subtitle={dotted(user.fullName, user.companyName)} />
      }
    >
      <Section title={t("settings.language")}>
        <Segments
          label={t("settings.language")}
          options={LANGUAGE_OPTIONS}
          value={language()}
          onChange={(chosen) => void choose({ language: chosen }).catch(toastFailure)}
        />
      </Section>
      <Section title={t("settings.notifications")}>
        <Card>
          <Toggle label={t("shifts.bell")} {...shiftReminders} />
          {user.role === "worker" && <Toggle label={t("settings.approvalUpdates")} {...approvalUpdates} />}
        </Card>
      </Section>
      <Section title={t("settings.security")}>
        <Card>
          <Toggle
            label={t("settings.biometrics")}
            hint={biometrics.disabled ? t("settings.noBiometrics") : undefined}
            {...biometrics}
          />
        </Card>
        <LinkCard onPress={() => screens.navigate("Password")}>
          <CardTitle title={t("password.title")} lines={[user.hasIssuedPassword && t("password.issued")]} />
        </LinkCard>
        <LinkCard onPress={() => screens.navigate("TwoFactor")}>
          <CardTitle title={t("twoFactor.title")} lines={[t(`twoFactor.${user.twoFactorMethod}`)]} />
        </LinkCard>
        <LinkCard onPress={() => screens.navigate("Devices")}>
          <CardTitle title={t("devices.title")} />
        </LinkCard>
        <LinkCard onPress={() => screens.navigate("Privacy")}>
          <CardTitle title={t("privacy.title")} />
        </LinkCard>
      </Section>
      <Button look="danger" icon="log-out" label={t("signOut.action")} onPress={askToSignOut} />
    </Page>
  );
}
