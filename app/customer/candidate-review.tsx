import { useState } from "react";
import { useTranslation } from "react-i18next";
import { DocumentCard, viewOf } from "@/components/profile/document-card";
import { DecisionButtons, ReasonForm } from "@/components/review/decision-form";
import { Card, CardTitle, Section } from "@/components/ui/card";
import { Failure } from "@/components/ui/notice";
import { Page } from "@/components/ui/page";
import { Loaded } from "@/components/ui/states";
import { StatusPill } from "@/components/ui/status";
import { Hint, Text } from "@/components/ui/text";
import { useLeaveGuard } from "@/hooks/use-leave-guard";
import { useCandidate, useCandidateDecision } from "@/hooks/use-orders";
import type { ScreenProps } from "@/hooks/use-screens";
import { toast } from "@/lib/feedback";
import { dotted } from "@/lib/i18n/format";
import type { Assignment } from "@shared/schemas/orders";

function Verdict({ assignment: { id, updatedAt } }: { assignment: Assignment }) {
  const { t } = useTranslation();
  const [reason, setReason] = useState<string>();
  const { leaveSaved } = useLeaveGuard(Boolean(reason?.trim()));
  const { run, isPending, error, retry } = useCandidateDecision({ id, updatedAt }, () => {
    toast(t("saved"));
    leaveSaved();
  });
  return (
    <>
      <Failure error={error} onRetry={retry} />
      {reason === undefined ? (
        <DecisionButtons onReject={() => setReason("")} onDecide={run} isBusy={isPending} />
      ) : (
        <ReasonForm reason={reason} onReason={setReason} onDecide={run} isBusy={isPending} />
      )}
    </>
  );
}

export function CandidateReview({ route, navigation }: ScreenProps<"CandidateReview">) {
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
                    <DocumentCard
                      key={certificate.id}
                      document={certificate}
                      onPress={() => navigation.navigate("FileViewer", viewOf(certificate))}
                    />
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
