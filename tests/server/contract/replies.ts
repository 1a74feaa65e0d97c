import { expect } from "vitest";
import * as z from "zod";
import { notificationPrefsRecord, privacyRequestRecord } from "@shared/schemas/account";
import * as auth from "@shared/schemas/auth";
import { expenseRecord } from "@shared/schemas/expenses";
import { bulkReply, pageOf } from "@shared/schemas/fields";
import * as hours from "@shared/schemas/hours";
import { assignmentRecord, candidateRecord, orderRecord } from "@shared/schemas/orders";
import { attendanceRecord, crewMemberRecord, shiftRecord } from "@shared/schemas/shifts";
import * as files from "@shared/schemas/worker-files";

const decided = z.union([hours.reviewedEntryRecord, expenseRecord, assignmentRecord]);

/** A call that is not listed gives nothing. */
const REPLIES = {
  signIn: auth.signInReply,
  passCode: auth.signInReply,
  beginTwoFactor: auth.twoFactorSetupReply,
  confirmTwoFactor: auth.recoveryCodesReply,
  listDevices: pageOf(auth.deviceRecord),
  profile: auth.profileRecord,
  changeProfile: auth.profileRecord,
  listOwnHours: pageOf(hours.entryRecord),
  listMonthTotals: pageOf(hours.monthTotalsRecord),
  saveEntry: hours.entryRecord,
  submitEntry: hours.entryRecord,
  submitEntries: bulkReply,
  entryHistory: pageOf(hours.entryEventRecord),
  inboxCounts: hours.inboxCountsRecord,
  listHoursToReview: pageOf(hours.reviewedEntryRecord),
  approve: decided,
  reject: decided,
  approveMany: bulkReply,
  upload: files.uploadReply,
  download: z.instanceof(Uint8Array),
  listExpenses: pageOf(expenseRecord),
  submitExpense: expenseRecord,
  listPayslips: pageOf(files.payslipRecord),
  listCvEntries: pageOf(files.cvEntryRecord),
  saveCvEntry: files.cvEntryRecord,
  listDocuments: pageOf(files.documentRecord),
  saveDocument: files.documentRecord,
  listOrders: pageOf(orderRecord),
  listAssignments: pageOf(assignmentRecord),
  candidate: candidateRecord,
  listShifts: pageOf(shiftRecord),
  listCrew: pageOf(crewMemberRecord),
  reportAttendance: attendanceRecord,
  notificationPrefs: notificationPrefsRecord,
  changeNotificationPrefs: notificationPrefsRecord,
  listPrivacyRequests: pageOf(privacyRequestRecord),
  requestPrivacy: privacyRequestRecord,
};

/** Holds each reply to its schema, with no field more or less, and notes which calls were answered. */
export function withCheckedReplies(backend, answered) {
  const checked =
    (name, call) =>
    async (...input) => {
      const reply = await call(...input);
      expect(reply).toEqual((REPLIES[name] ?? z.undefined()).parse(reply));
      answered.add(name);
      return reply;
    };
  const connect = (link) =>
    Object.fromEntries(
      Object.entries(backend.connect(link)).map(([name, call]) => [name, checked(name, call)]),
    );
  return { ...backend, connect };
}

export const refused = (call, code, details = {}) => expect(call).rejects.toMatchObject({ code, details });
