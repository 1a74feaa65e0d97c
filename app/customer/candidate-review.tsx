import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, ButtonRow } from "@/components/ui/button";
import { Card, CardTitle, LinkCard, Section } from "@/components/ui/card";
import { Field } from "@/components/ui/field";
import { Failure } from "@/components/ui/notice";
import { Page } from "@/components/ui/page";
import { Loaded } from "@/components/ui/states";
import { StatusPill } from "@/components/ui/status";
import { Hint, Text } from "@/components/ui/text";
import { useLeaveGuard } from "@/hooks/use-leave-guard";
import { useCandidate, useCandidateDecision } from "@/hooks/use-orders";
import { useScreens, type ScreenProps } from "@/hooks/use-screens";
import { useToday } from "@/hooks/use-signed-in";
import { toast } from "@/lib/feedback";
import { describeFailure } from "@/lib/i18n/failures";
import { dotted, showDate } from "@/lib/i18n/format";
import { expiryOf, FILE_EXTENSIONS } from "@shared/rules/documents";
import { APPROVAL, rejection } from "@shared/rules/review";
import type { Assignment } from "@shared/schemas/orders";
import type { WorkerDocument } from "@shared/schemas/worker-files";

function Verdict({ assignment: { id, updatedAt } }: { assignment: Assignment }) {
  const { t } = useTranslation();
  const [isRejecting, setRejecting] = useState(false);
  const [reason, setReason] = useState("");
  const [reasonError, setReasonError] = useState<string>();
  const { leaveSaved } = useLeaveGuard(isRejecting && reason.trim() !== "");
  const decide = useCandidateDecision({ id, updatedAt }, () => {
    toast(t("saved"));
    leaveSaved();
  });

  function reject() {
    try {
      decide.run(rejection(reason));
      setReasonError(undefined);
    } catch (error) {
      setReasonError(describeFailure(error));
    }
  }

  return (
    <>
      {isRejecting && (
        <Field
          multiline
          autoFocus
          label={t("review.reason")}
          value={reason}
          onChangeText={setReason}
          error={reasonError}
        />
      )}
      <Failure error={decide.error} onRetry={decide.retry} />
      {isRejecting ? (
        <ButtonRow>
          <Button
            look="outline"
            label={t("cancel")}
            disabled={decide.isPending}
            onPress={() => setRejecting(false)}
            className="grow"
          />
          <Button
            look="danger"
            label={t("review.reject")}
            busy={decide.isPending}
            onPress={reject}
            className="grow"
          />
        </ButtonRow>
      ) : (
        <ButtonRow>
          <Button
            look="danger"
            label={t("review.reject")}
            disabled={decide.isPending}
            onPress={() => setRejecting(true)}
            className="grow"
          />
          <Button
            look="approve"
            label={t("review.approve")}
            busy={decide.isPending}
            onPress={() => decide.run(APPROVAL)}
            className="grow"
          />
        </ButtonRow>
      )}
    </>
  );
}

function Certificate({
  certificate: { name, fileUrl, fileType, expiresOn },
}: {
  certificate: WorkerDocument;
}) {
  const { t } = useTranslation();
  const screens = useScreens();
  const expiry = expiryOf(expiresOn, useToday());
  const file = { url: fileUrl, name: `${name}.${FILE_EXTENSIONS[fileType]}`, type: fileType };
  return (
    <LinkCard onPress={() => screens.navigate("FileViewer", { title: name, file })}>
      <CardTitle title={name} lines={[expiresOn && t("documents.expires", { date: showDate(expiresOn) })]}>
        {expiry && <StatusPill status={expiry} />}
      </CardTitle>
    </LinkCard>
  );
}

export function CandidateReview({ route }: ScreenProps<"CandidateReview">) {
  const { t } = useTranslation();
  const candidate = useCandidate(route.params.id);
  const nothing = <Hint>{t("profile.nothing")}</Hint>;
  return (
    <Page onRefresh={candidate.refetch}>
      <Loaded query={candidate}>
        {({ assignment, summary, skills, certificates }) => (
          <>
            <Card>
              <CardTitle
                title={assignment.workerName}
                lines={[dotted(assignment.orderTitle, assignment.site), assignment.rejectReason]}
              >
                <StatusPill status={assignment.status} />
              </CardTitle>
              {summary ? <Text>{summary}</Text> : null}
            </Card>
            <Section title={t("cv.skill")}>
              {skills.length ? <Text>{dotted(...skills)}</Text> : nothing}
            </Section>
            <Section title={t("candidate.certificates")}>
              {certificates.length
                ? certificates.map((certificate) => (
                    <Certificate key={certificate.id} certificate={certificate} />
                  ))
                : nothing}
            </Section>
            {assignment.status === "candidate" && <Verdict assignment={assignment} />}
          </>
        )}
      </Loaded>
    </Page>
  );
}
