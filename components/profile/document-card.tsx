import { useTranslation } from "react-i18next";
import { useToday } from "@/hooks/use-signed-in";
import { dotted, showDate } from "@/lib/i18n/format";
import { expiryOf, FILE_EXTENSIONS } from "@shared/rules/documents";
import type { WorkerDocument } from "@shared/schemas/worker-files";
import { CardTitle, LinkCard } from "../ui/card";
import { StatusPill } from "../ui/status";

/** What the file viewer needs to show a document. */
export const viewOf = ({ name, fileUrl, fileType }: WorkerDocument) => ({
  title: name,
  file: { url: fileUrl, name: `${name}.${FILE_EXTENSIONS[fileType]}`, type: fileType },
});

export function DocumentCard({ document, onPress }: { document: WorkerDocument; onPress(): void }) {
  const { t } = useTranslation();
  const { name, type, expiresOn } = document;
  const expiry = expiryOf(expiresOn, useToday());
  const validity = expiresOn && t("documents.expires", { date: showDate(expiresOn) });
  return (
    <LinkCard onPress={onPress}>
      <CardTitle title={name} lines={[dotted(t(`documentType.${type}`), validity)]}>
        {expiry && <StatusPill status={expiry} />}
      </CardTitle>
    </LinkCard>
  );
}
