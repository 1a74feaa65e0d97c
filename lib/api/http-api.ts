import type { Api, SessionLink } from "./api";
import { openTransport, type Line } from "./transport";

// Ten megabytes take a while on bad reception.
const FILE_TIMEOUT_FACTOR = 8;

export function connectHttp(line: Line, link?: SessionLink): Api {
  const send = openTransport(line, link);
  const get = <Reply>(url: string, params?: object) => send<Reply>({ url, params });
  const post = <Reply>(url: string, data?: object) => send<Reply>({ method: "post", url, data });
  const put = <Reply>(url: string, data: object) => send<Reply>({ method: "put", url, data });
  const command = (url: string, data?: object) => post(url, data).then(() => undefined);
  const remove = (url: string, params?: object) =>
    send({ method: "delete", url, params }).then(() => undefined);
  const timeout = line.timeoutMs * FILE_TIMEOUT_FACTOR;

  return {
    signIn: (input) => post("/auth/login", input),
    passCode: (method, code) => post("/auth/2fa", { method, code }),
    sendSmsCode: () => command("/auth/2fa/sms"),
    signOut: () => command("/auth/logout"),
    changePassword: (change) => command("/auth/password", change),
    beginTwoFactor: (input) => post("/auth/2fa/setup", input),
    confirmTwoFactor: (code) => post("/auth/2fa/confirm", { code }),
    turnOffTwoFactor: (password) => command("/auth/2fa/disable", { password }),
    listDevices: (page) => get("/auth/sessions", page),
    endDevice: (id) => remove(`/auth/sessions/${id}`),
    profile: () => get("/me"),
    changeProfile: (data) => send({ method: "patch", url: "/me", data }),

    listOwnHours: (filter) => get("/hours", filter),
    listMonthTotals: () => get("/hours/months"),
    saveEntry: (id, input) => put(`/hours/${id}`, input),
    deleteEntry: ({ id, updatedAt }) => remove(`/hours/${id}`, { updatedAt }),
    submitEntry: ({ id, updatedAt }) => post(`/hours/${id}/submit`, { updatedAt }),
    submitEntries: (items) => post("/hours/submit", { items }),
    entryHistory: (id, page) => get(`/hours/${id}/history`, page),

    inboxCounts: () => get("/inbox"),
    listHoursToReview: (filter) => get("/hours", filter),
    approve: (kind, { id, updatedAt }) => post(`/${kind}/${id}/approve`, { updatedAt }),
    reject: (kind, { id, updatedAt }, reason) => post(`/${kind}/${id}/reject`, { updatedAt, reason }),
    approveMany: (kind, items) => post(`/${kind}/approve`, { items }),

    upload(file) {
      const data = new FormData();
      // React Native's FormData takes a file reference where a browser's takes a Blob.
      data.append("file", file as Blob);
      return send({
        method: "post",
        url: "/media",
        data,
        timeout,
        headers: { "Content-Type": "multipart/form-data" },
      });
    },
    // The address is kept on our own origin, because the call carries the token.
    download: async (url) =>
      new Uint8Array(
        await send<ArrayBuffer>({
          baseURL: line.origin,
          url,
          allowAbsoluteUrls: false,
          responseType: "arraybuffer",
          timeout,
        }),
      ),
    listExpenses: (filter) => get("/expenses", filter),
    submitExpense: (id, input) => put(`/expenses/${id}`, input),
    listPayslips: (page) => get("/payslips", page),
    listCvEntries: (page) => get("/cv-entries", page),
    saveCvEntry: (id, input) => put(`/cv-entries/${id}`, input),
    deleteCvEntry: (id) => remove(`/cv-entries/${id}`),
    listDocuments: (page) => get("/documents", page),
    saveDocument: (id, input) => put(`/documents/${id}`, input),
    deleteDocument: (id) => remove(`/documents/${id}`),

    listOrders: (page) => get("/orders", page),
    listAssignments: (filter) => get("/assignments", filter),
    candidate: (assignmentId) => get(`/assignments/${assignmentId}/candidate`),
    listShifts: (filter) => get("/shifts", filter),
    listCrew: (filter) => get("/attendance", filter),
    reportAttendance: (shiftId, input) => put(`/attendance/${shiftId}`, input),

    notificationPrefs: () => get("/notification-prefs"),
    changeNotificationPrefs: (change) => put("/notification-prefs", change),
    listPrivacyRequests: (page) => get("/privacy-requests", page),
    requestPrivacy: (kind) => post("/privacy-requests", { kind }),
  };
}
