import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Card, CardTitle } from "@/components/ui/card";
import { Segments } from "@/components/ui/choices";
import { Field } from "@/components/ui/field";
import { ListPage } from "@/components/ui/list-page";
import { Failure, Notice } from "@/components/ui/notice";
import { useLeaveGuard } from "@/hooks/use-leave-guard";
import type { ScreenProps } from "@/hooks/use-screens";
import { useCrew, useReportAttendance } from "@/hooks/use-shifts";
import { now } from "@/lib/clock";
import { toast } from "@/lib/feedback";
import { dotted, showDate, showTimes } from "@/lib/i18n/format";
import { LIMITS } from "@shared/limits";
import { isAttendanceOpen } from "@shared/rules/shifts";
import type { AttendanceInput, CrewMember } from "@shared/schemas/shifts";
import { ATTENDANCE_STATUSES } from "@shared/vocabulary";

type MemberProps = { member: CrewMember; isClosed?: boolean; note: string; onNote(note: string): void };

const isUnsaved = ({ attendance }: CrewMember, note: string | undefined) =>
  note !== undefined && note.trim() !== (attendance?.note ?? "");

function MemberCard({ member, isClosed, note, onNote }: MemberProps) {
  const { t } = useTranslation();
  const report = useReportAttendance(member.id);
  const justSaved =
    report.data && report.data.reportedAt >= (member.attendance?.reportedAt ?? "") ? report.data : undefined;
  const attendance = justSaved ?? member.attendance;
  const status = report.isPending ? report.input?.status : attendance?.status;
  const options = ATTENDANCE_STATUSES.map((value) => ({ value, label: t(`attendance.${value}`) }));
  const save = (chosen: AttendanceInput["status"]) =>
    report.run({ status: chosen, note: note.trim() || null }, { onSuccess: () => toast(t("saved")) });
  const hasNewNote = isUnsaved({ ...member, attendance }, note);
  return (
    <Card testID="crew-member">
      <CardTitle
        title={member.workerName}
        lines={[
          dotted(showDate(member.workDate, "day"), showTimes(member)),
          dotted(member.orderTitle, member.site),
        ]}
      />
      <Segments
        label={`${t("attendance.title")}: ${member.workerName}`}
        options={options}
        value={status}
        onChange={save}
        disabled={isClosed || report.isPending}
      />
      <Field
        label={t("note")}
        value={note}
        onChangeText={onNote}
        editable={!isClosed}
        maxLength={LIMITS.noteLength}
        hint={hasNewNote && !status ? t("attendance.pickFirst") : undefined}
      />
      <Failure error={report.error} onRetry={() => report.input && save(report.input.status)} />
      {hasNewNote && status && (
        <Button
          look="outline"
          label={t("attendance.saveNote")}
          busy={report.isPending}
          onPress={() => save(status)}
        />
      )}
    </Card>
  );
}

export function Attendance({ route }: ScreenProps<"Attendance">) {
  const { t } = useTranslation();
  const crew = useCrew(route.params.shiftId);
  const [notes, setNotes] = useState<Record<string, string>>({});
  useLeaveGuard(crew.data?.some((member) => isUnsaved(member, notes[member.id])) ?? false);
  const isClosed = crew.data?.some(({ startsAt }) => !isAttendanceOpen(startsAt, now()));
  return (
    <ListPage
      list={crew}
      header={isClosed && <Notice text={t("error.attendance_closed")} />}
      empty={{ icon: "users", title: t("orders.noWorkers"), hint: t("shifts.emptyHint") }}
      renderRow={(member) => (
        <MemberCard
          key={member.id}
          member={member}
          isClosed={isClosed}
          note={notes[member.id] ?? member.attendance?.note ?? ""}
          onNote={(note) => setNotes((typed) => ({ ...typed, [member.id]: note }))}
        />
      )}
    />
  );
}
