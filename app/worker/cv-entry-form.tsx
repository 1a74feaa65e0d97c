import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Bound } from "@/components/ui/bound";
import { Card } from "@/components/ui/card";
import { Failure } from "@/components/ui/notice";
import { Page } from "@/components/ui/page";
import { useSavingForm } from "@/hooks/use-saving-form";
import { DeleteButton } from "@/components/profile/delete-button";
import { Button } from "@/components/ui/button";
import { DateField } from "@/components/ui/date-field";
import { Field } from "@/components/ui/field";
import { PROFILE_KEY } from "@/hooks/use-profile";
import type { ScreenProps } from "@/hooks/use-screens";
import { useApi } from "@/hooks/use-signed-in";
import { cvEntryInput } from "@shared/schemas/worker-files";

export function CvEntryForm({ route }: ScreenProps<"CvEntryForm">) {
  const { t } = useTranslation();
  const api = useApi();
  const { kind, entry } = route.params;
  const [id] = useState(() => entry?.id ?? randomUUID());
  const { control, submit, isSaving, failure, leaveSaved } = useSavingForm({
    schema: cvEntryInput,
    start: {
      kind,
      title: entry?.title ?? "",
      organisation: entry?.organisation ?? "",
      fromDate: entry?.fromDate ?? "",
      toDate: entry?.toDate ?? "",
    },
    save: (values) => api.saveCvEntry(id, values),
    refreshes: PROFILE_KEY,
  });
  return (
    <Page>
      <Card>
        <Bound control={control} name="title">
          {(input) => <Field label={t("cv.title")} {...input} />}
        </Bound>
        {kind !== "skill" && (
          <>
            <Bound control={control} name="organisation">
              {(input) => <Field label={t("cv.organisation")} {...input} />}
            </Bound>
            <Bound control={control} name="fromDate">
              {(input) => <DateField label={t("cv.from")} isOptional {...input} />}
            </Bound>
            <Bound control={control} name="toDate">
              {(input) => <DateField label={t("cv.to")} isOptional {...input} />}
            </Bound>
          </>
        )}
      </Card>
      <Failure error={failure} onRetry={submit} />
      <Button label={t("save")} busy={isSaving} onPress={submit} />
      {entry && <DeleteButton name={entry.title} remove={() => api.deleteCvEntry(id)} onDone={leaveSaved} />}
    </Page>
  );
}
