import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Bound } from "@/components/ui/bound";
import { Card } from "@/components/ui/card";
import { Failure } from "@/components/ui/notice";
import { Page } from "@/components/ui/page";
import { useSavingForm } from "@/hooks/use-saving-form";
import { DeleteButton } from "@/components/profile/delete-button";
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
import { FILE_EXTENSIONS } from "@shared/rules/documents";
import { documentInput, type WorkerDocument } from "@shared/schemas/worker-files";
import { DOCUMENT_TYPES } from "@shared/vocabulary";

export function DocumentForm({ route, navigation }: ScreenProps<"DocumentForm">) {
  const { t } = useTranslation();
  const api = useApi();
  const upload = useUpload();
  const { document } = route.params;
  const [id] = useState(() => document?.id ?? randomUUID());
  const [file, setFile] = useState<LocalFile>();
  const { control, setValue, submit, isSaving, failure, leaveSaved } = useSavingForm({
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
    onDone(picked) {
      if (!picked) return;
      setFile(picked);
      // Any text satisfies the field until the upload gives the file an address.
      setValue("fileUrl", picked.type, { shouldValidate: true });
    },
  });
  const open = ({ name, fileUrl, fileType }: WorkerDocument) =>
    navigation.navigate("FileViewer", {
      title: name,
      file: { url: fileUrl, name: `${name}.${FILE_EXTENSIONS[fileType]}`, type: fileType },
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
                  onPress={() => open(document)}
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
