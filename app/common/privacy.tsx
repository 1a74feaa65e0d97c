import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Card, CardTitle } from "@/components/ui/card";
import { ListPage } from "@/components/ui/list-page";
import { Failure } from "@/components/ui/notice";
import { StatusPill } from "@/components/ui/status";
import { Hint } from "@/components/ui/text";
import { usePrivacyRequests, useRequestPrivacy } from "@/hooks/use-account";
import { useAction } from "@/hooks/use-action";
import { fetchFile } from "@/hooks/use-files";
import { useApi, useZone } from "@/hooks/use-signed-in";
import { now } from "@/lib/clock";
import { shareFile } from "@/lib/device/files";
import { confirm } from "@/lib/feedback";
import { showMoment } from "@/lib/i18n/format";
import type { PrivacyRequest } from "@shared/schemas/account";
import { PRIVACY_KINDS, type PrivacyKind } from "@shared/vocabulary";

function RequestCard({ request }: { request: PrivacyRequest }) {
  const { t } = useTranslation();
  const [api, zone] = [useApi(), useZone()];
  const { kind, status, createdAt, refusalReason, resultUrl, resultExpiresAt } = request;
  const download = useAction(async (url: string) =>
    shareFile(await fetchFile(api, { url, name: `${t("privacy.export")}.zip`, type: "application/zip" })),
  );
  const isAvailable = resultUrl && resultExpiresAt && new Date(resultExpiresAt) > now();
  return (
    <Card>
      <CardTitle title={t(`privacy.${kind}`)} lines={[showMoment(zone, createdAt), refusalReason]}>
        <StatusPill status={status} />
      </CardTitle>
      {isAvailable ? (
        <>
          <Hint>{t("privacy.until", { time: showMoment(zone, resultExpiresAt) })}</Hint>
          <Failure error={download.error} onRetry={download.retry} />
          <Button
            look="outline"
            icon="download"
            label={t("privacy.download")}
            busy={download.isPending}
            onPress={() => download.run(resultUrl)}
          />
        </>
      ) : (
        kind === "export" && status === "completed" && <Hint>{t("privacy.expired")}</Hint>
      )}
    </Card>
  );
}

export function Privacy() {
  const { t } = useTranslation();
  const requests = usePrivacyRequests();
  const send = useRequestPrivacy();

  async function askToSend(kind: PrivacyKind) {
    const question = {
      title: t(`privacy.request.${kind}`),
      body: t(`privacy.body.${kind}`),
      confirm: t("privacy.send"),
      isDestructive: kind === "deletion",
    };
    if (await confirm(question)) send.run(kind);
  }

  const header = (
    <>
      {PRIVACY_KINDS.map((kind) => (
        <Button
          key={kind}
          look={kind === "deletion" ? "danger" : "outline"}
          label={t(`privacy.request.${kind}`)}
          busy={send.isPending && send.input === kind}
          onPress={() => askToSend(kind)}
        />
      ))}
      <Failure error={send.error} onRetry={send.retry} />
    </>
  );

  return (
    <ListPage
      list={requests}
      header={header}
      empty={{ icon: "shield", title: t("privacy.empty"), hint: t("privacy.emptyHint") }}
      renderRow={(request) => <RequestCard key={request.id} request={request} />}
    />
  );
}
