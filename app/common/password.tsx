import { useTranslation } from "react-i18next";
import { Bound } from "@/components/ui/bound";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { PasswordField } from "@/components/ui/field";
import { Failure } from "@/components/ui/notice";
import { Page } from "@/components/ui/page";
import { PROFILE_KEY } from "@/hooks/use-profile";
import { useSavingForm } from "@/hooks/use-saving-form";
import { useApi } from "@/hooks/use-signed-in";
import { passwordChangeInput } from "@shared/schemas/auth";

export function Password() {
  const { t } = useTranslation();
  const { control, submit, isSaving, failure } = useSavingForm({
    schema: passwordChangeInput,
    start: { currentPassword: "", newPassword: "" },
    save: useApi().changePassword,
    refreshes: PROFILE_KEY,
    savedText: t("password.changed"),
  });
  return (
    <Page>
      <Card>
        <Bound control={control} name="currentPassword">
          {(input) => <PasswordField label={t("password.current")} {...input} />}
        </Bound>
        <Bound control={control} name="newPassword">
          {(input) => (
            <PasswordField
              label={t("password.new")}
              hint={t("password.hint")}
              autoComplete="new-password"
              onSubmitEditing={submit}
              {...input}
            />
          )}
        </Bound>
        <Failure error={failure} onRetry={submit} />
        <Button label={t("password.title")} busy={isSaving} onPress={submit} />
      </Card>
    </Page>
  );
}
