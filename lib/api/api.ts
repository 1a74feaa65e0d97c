import type { NotificationPrefs, NotificationPrefsInput, PrivacyRequest } from "@shared/schemas/account";
import type * as Auth from "@shared/schemas/auth";
import type { Expense, ExpenseInput } from "@shared/schemas/expenses";
import type { BulkResult, Page, Seen } from "@shared/schemas/fields";
import type * as Hours from "@shared/schemas/hours";
import type { Assignment, Candidate, Order } from "@shared/schemas/orders";
import type { Attendance, AttendanceInput, CrewMember, Shift } from "@shared/schemas/shifts";
import type * as Files from "@shared/schemas/worker-files";
import type { CodeMethod, EntryStatus, PrivacyKind, ReviewStatus } from "@shared/vocabulary";

export type PageRequest = { cursor?: string; limit?: number };

/** A Blob in a browser, and a reference to a file on a phone. */
export type UploadPart = Blob | { uri: string; name: string; type: string };

/** What a customer decides on, by the name of its resource. */
export type Reviewed = { hours: Hours.ReviewedEntry; expenses: Expense; assignments: Assignment };

/** Every call rejects with a `Refusal` when the server says no, and with `Unanswered` when it may not have heard. */
export interface Api {
  signIn(input: Auth.SignInInput): Promise<Auth.SignInReply>;
  passCode(method: CodeMethod, code: string): Promise<Auth.SignInReply>;
  sendSmsCode(): Promise<void>;
  signOut(): Promise<void>;
  changePassword(change: Auth.PasswordChange): Promise<void>;
  beginTwoFactor(input: Auth.TwoFactorSetupInput): Promise<Auth.TwoFactorSetup>;
  confirmTwoFactor(code: string): Promise<{ recoveryCodes: string[] }>;
  turnOffTwoFactor(password: string): Promise<void>;
  listDevices(page: PageRequest): Promise<Page<Auth.SignedInDevice>>;
  endDevice(id: string): Promise<void>;
  profile(): Promise<Auth.Profile>;
  changeProfile(change: Auth.ProfileChange): Promise<Auth.Profile>;

  listOwnHours(
    filter: PageRequest & { month?: string; status?: EntryStatus },
  ): Promise<Page<Hours.TimeEntry>>;
  listMonthTotals(): Promise<Page<Hours.MonthTotals>>;
  saveEntry(id: string, input: Hours.EntryInput): Promise<Hours.TimeEntry>;
  deleteEntry(seen: Seen): Promise<void>;
  submitEntry(seen: Seen): Promise<Hours.TimeEntry>;
  submitEntries(items: Seen[]): Promise<{ results: BulkResult[] }>;
  entryHistory(id: string, page: PageRequest): Promise<Page<Hours.EntryEvent>>;

  inboxCounts(): Promise<Hours.InboxCounts>;
  listHoursToReview(
    filter: PageRequest & { status: ReviewStatus; worker?: string },
  ): Promise<Page<Hours.ReviewedEntry>>;
  approve<Kind extends keyof Reviewed>(kind: Kind, seen: Seen): Promise<Reviewed[Kind]>;
  reject<Kind extends keyof Reviewed>(kind: Kind, seen: Seen, reason: string): Promise<Reviewed[Kind]>;
  approveMany(kind: "hours" | "expenses", items: Seen[]): Promise<{ results: BulkResult[] }>;

  upload(file: UploadPart): Promise<{ url: string }>;
  download(url: string): Promise<Uint8Array<ArrayBuffer>>;
  listExpenses(filter: PageRequest & { status?: ReviewStatus }): Promise<Page<Expense>>;
  submitExpense(id: string, input: ExpenseInput): Promise<Expense>;
  listPayslips(page: PageRequest): Promise<Page<Files.Payslip>>;
  listCvEntries(page: PageRequest): Promise<Page<Files.CvEntry>>;
  saveCvEntry(id: string, input: Files.CvEntryInput): Promise<Files.CvEntry>;
  deleteCvEntry(id: string): Promise<void>;
  listDocuments(page: PageRequest): Promise<Page<Files.WorkerDocument>>;
  saveDocument(id: string, input: Files.DocumentInput): Promise<Files.WorkerDocument>;
  deleteDocument(id: string): Promise<void>;

  listOrders(page: PageRequest): Promise<Page<Order>>;
  listAssignments(filter: PageRequest & { orderId?: string }): Promise<Page<Assignment>>;
  candidate(assignmentId: string): Promise<Candidate>;
  listShifts(filter: PageRequest & { from: string; to: string }): Promise<Page<Shift>>;
  listCrew(filter: PageRequest & { shiftId: string }): Promise<Page<CrewMember>>;
  reportAttendance(shiftId: string, input: AttendanceInput): Promise<Attendance>;

  notificationPrefs(): Promise<NotificationPrefs>;
  changeNotificationPrefs(change: NotificationPrefsInput): Promise<NotificationPrefs>;
  listPrivacyRequests(page: PageRequest): Promise<Page<PrivacyRequest>>;
  requestPrivacy(kind: PrivacyKind): Promise<PrivacyRequest>;
}

export type SessionEnd = "session_expired" | "account_inactive";

/** Ties a client to one user's session. Signing in needs none. */
export type SessionLink = {
  tokens: Auth.Tokens;
  /** Awaited before the new tokens are used, so that a restart never finds spent ones. */
  onTokens?(tokens: Auth.Tokens): Promise<void>;
  onEnd?(reason: SessionEnd): void;
  /** Aborted when the user changes. Calls then fail as "dropped", also those already sent. */
  signal?: AbortSignal;
};

export type Connect = (link?: SessionLink) => Api;

/** No verdict came: nothing was sent, the call timed out or met a 5xx, or its user has left. */
export class Unanswered extends Error {
  constructor(readonly reason: "offline" | "failed" | "dropped") {
    super(`The call was not answered: ${reason}`);
  }
}
