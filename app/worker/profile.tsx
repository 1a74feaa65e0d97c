import { useTranslation } from "react-i18next";
import { DocumentCard } from "@/components/profile/document-card";
import { Button, IconButton } from "@/components/ui/button";
import { Card, CardTitle, LinkCard, Section } from "@/components/ui/card";
import { Page, PageTitle } from "@/components/ui/page";
import { Loaded } from "@/components/ui/states";
import { Hint, Text } from "@/components/ui/text";
import { useCvEntries, useDocuments } from "@/hooks/use-profile";
import { useScreens } from "@/hooks/use-screens";
import { useSignedIn } from "@/hooks/use-signed-in";
import { showPeriod } from "@/lib/i18n/format";
import type { CvEntry } from "@shared/schemas/worker-files";
import { CV_KINDS } from "@shared/vocabulary";

function CvSection({ kind, entries }: { kind: CvEntry["kind"]; entries: CvEntry[] }) {
  const { t } = useTranslation();
  const screens = useScreens();
  return (
    <Section title={t(`cv.${kind}`)}>
      {entries.length === 0 && <Hint>{t("profile.nothing")}</Hint>}
      {entries.map((entry) => (
        <LinkCard key={entry.id} onPress={() => screens.navigate("CvEntryForm", { kind, entry })}>
          <CardTitle
            title={entry.title}
            lines={[entry.organisation, showPeriod(entry.fromDate, entry.toDate)]}
          />
        </LinkCard>
      ))}
      <Button
        look="chip"
        icon="plus"
        label={t(`cv.add.${kind}`)}
        onPress={() => screens.navigate("CvEntryForm", { kind })}
      />
    </Section>
  );
}

export function Profile() {
  const { t } = useTranslation();
  const screens = useScreens();
  const { user } = useSignedIn();
  const cv = useCvEntries();
  const documents = useDocuments();
  const header = (
    <PageTitle title={t("profile.title")}>
      <IconButton icon="settings" label={t("tab.settings")} onPress={() => screens.navigate("Settings")} />
    </PageTitle>
  );
  return (
    <Page header={header} onRefresh={() => Promise.all([cv.refetch(), documents.refetch()])}>
      <Card>
        <CardTitle title={user.fullName} lines={[user.phone, user.address]} />
        {user.summary ? <Text>{user.summary}</Text> : null}
        <Button
          look="chip"
          icon="edit-2"
          label={t("profile.editDetails")}
          onPress={() => screens.navigate("ProfileForm")}
        />
      </Card>
      <Loaded query={cv}>
        {(entries) =>
          CV_KINDS.map((kind) => (
            <CvSection key={kind} kind={kind} entries={entries.filter((entry) => entry.kind === kind)} />
          ))
        }
      </Loaded>
      <Section title={t("documents.title")}>
        <Loaded query={documents}>
          {(all) =>
            all.length ? (
              all.map((document) => (
                <DocumentCard
                  key={document.id}
                  document={document}
                  onPress={() => screens.navigate("DocumentForm", { document })}
                />
              ))
            ) : (
              <Hint>{t("profile.nothing")}</Hint>
            )
          }
        </Loaded>
        <Button
          look="chip"
          icon="plus"
          label={t("documents.add")}
          onPress={() => screens.navigate("DocumentForm", {})}
        />
      </Section>
    </Page>
  );
}
