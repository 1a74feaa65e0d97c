import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Bound } from "@/components/ui/bound";
import { Card } from "@/components/ui/card";
import { Failure } from "@/components/ui/notice";
import { Page } from "@/components/ui/page";
import { useSavingForm } from "@/hooks/use-saving-form";
import { DeleteButton } from "@/components/profile/delete-button";
import { viewOf } from "@/components/profile/document-card";
import { Button, ButtonRow } from "@/components/ui/button";
import { Picker } from "@/components/ui/choices";
import { DateField } from "@/components/ui/date-field";
import { Field, Labelled } from "@/components/ui/field";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/use-action";
import { useUpload } from "@/hooks/use-files";
import { PROFILE_KEY } from "@/hooks/use-profile";
import type { ScreenProps } from "@/hooks/use-screens";
import { useApi } from "@/hooks/use-signed-in";
import type { LocalFile } from "@/lib/device/files";
import { pickDocument, pickPhoto } from "@/lib/device/pickers";
import { documentInput } from "@shared/schemas/worker-files";
import { DOCUMENT_TYPES } from "@shared/vocabulary";

export function DocumentForm({ route, navigation }: ScreenProps<"DocumentForm">) {
  const { t } = useTranslation();
  const api = useApi();
  const upload = useUpload();
  const { document } = route.params;
  const [id] = useState(() => document?.id ?? randomUUID());
  const [file, setFile] = useState<LocalFile>();
  const { control, getValues, setValue, submit, isSaving, failure, leaveSaved } = useSavingForm({
    schema: documentInput,
    start: {
      type: document?.type ?? "certificate",
      name: document?.name ?? "",
      fileUrl: document?.fileUrl ?? "",
      expiresOn: document?.expiresOn ?? "",
    },
    save: async (values) =>
      api.saveDocument(id, { ...values, fileUrl: file ? await upload(file) : values.fileUrl }),
    refreshes: PROFILE_KEY,
    hasUnsavedFile: Boolean(file),
  });
  const choose = useAction((pick: typeof pickDocument) => pick(), {
    onDone(picked, pick) {
      if (!picked) return;
      setFile(picked);
      // Any text satisfies the field until the upload gives the file an address.
      setValue("fileUrl", picked.type, { shouldValidate: true });
      if (pick === pickDocument && !getValues("name"))
        setValue("name", picked.name.replace(/\.\w+$/, ""), { shouldValidate: true });
    },
  });
  const types = DOCUMENT_TYPES.map((value) => ({ value, label: t(`documentType.${value}`) }));

  return (
    <Page>
      <Card>
        <Bound control={control} name="fileUrl">
          {({ value, error }) => (
            <Labelled
              label={t("documents.one")}
              hint={t("documents.fileRule")}
              error={error && (value ? error : t("documents.fileRequired"))}
            >
              {file && <Text>{file.name}</Text>}
              {document && !file && (
                <Button
                  look="outline"
                  icon="file-text"
                  label={t("documents.open")}
                  onPress={() => navigation.navigate("FileViewer", viewOf(document))}
                />
              )}
              <ButtonRow>
                <Button
                  look="chip"
                  icon="paperclip"
                  label={t("documents.pickFile")}
                  onPress={() => choose.run(pickDocument)}
                  className="grow"
                />
                <Button
                  look="chip"
                  icon="image"
                  label={t("documents.pickPhoto")}
                  onPress={() => choose.run(pickPhoto)}
                  className="grow"
                />
              </ButtonRow>
            </Labelled>
          )}
        </Bound>
        <Failure error={choose.error} />
        <Bound control={control} name="name">
          {(input) => <Field label={t("profile.name")} {...input} />}
        </Bound>
        <Bound control={control} name="type">
          {({ onChangeText, ...input }) => (
            <Picker label={t("documents.type")} options={types} onChange={onChangeText} {...input} />
          )}
        </Bound>
        <Bound control={control} name="expiresOn">
          {(input) => <DateField label={t("documents.expiry")} isOptional {...input} />}
        </Bound>
      </Card>
      <Failure error={failure} onRetry={submit} />
      <Button label={t("save")} busy={isSaving} onPress={submit} />
      {document && (
        <DeleteButton name={document.name} remove={() => api.deleteDocument(id)} onDone={leaveSaved} />
      )}
    </Page>
  );
}
