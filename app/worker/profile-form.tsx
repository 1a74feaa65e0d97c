import { useTranslation } from "react-i18next";
import { Bound } from "@/components/ui/bound";
import { Card } from "@/components/ui/card";
import { Failure } from "@/components/ui/notice";
import { Page } from "@/components/ui/page";
import { useSavingForm } from "@/hooks/use-saving-form";
import { Button } from "@/components/ui/button";
import { Field } from "@/components/ui/field";
import { useSignedIn } from "@/hooks/use-signed-in";
import { keepProfile } from "@/lib/session/session";
import { profileDetails } from "@shared/schemas/auth";

export function ProfileForm() {
  const { t } = useTranslation();
  const { api, user } = useSignedIn();
  const { control, submit, isSaving, failure } = useSavingForm({
    schema: profileDetails,
    start: {
      fullName: user.fullName,
      phone: user.phone ?? "",
      address: user.address ?? "",
      summary: user.summary ?? "",
    },
    save: async (details) => keepProfile(await api.changeProfile(details)),
  });
  return (
    <Page>
      <Card>
        <Bound control={control} name="fullName">
          {(input) => (
            <Field label={t("profile.name")} autoComplete="name" autoCapitalize="words" {...input} />
          )}
        </Bound>
        <Bound control={control} name="phone" invalid={t("field.phone")}>
          {(input) => <Field label={t("profile.phone")} autoComplete="tel" inputMode="tel" {...input} />}
        </Bound>
        <Bound control={control} name="address">
          {(input) => <Field label={t("profile.address")} autoComplete="street-address" {...input} />}
        </Bound>
        <Bound control={control} name="summary">
          {(input) => <Field label={t("profile.summary")} multiline {...input} />}
        </Bound>
      </Card>
      <Failure error={failure} onRetry={submit} />
      <Button label={t("save")} busy={isSaving} onPress={submit} />
    </Page>
  );
}
