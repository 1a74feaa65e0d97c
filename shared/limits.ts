export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const LIMITS = {
  entryMinutes: 16 * 60,
  breakMinutes: 240,
  restMinutes: 11 * 60,
  planToleranceMinutes: 15,
  noteLength: 500,
  nameLength: 200,
  summaryLength: 2000,
  reasonLength: { min: 3, max: 500 },
  passwordLength: { min: 8, max: 128 },
  years: { min: 1900, max: 2099 },
  expenseAmount: 100_000,
  fileBytes: 10 * 1024 * 1024,
  jsonBytes: 256 * 1024,
  importBytes: 10 * 1024 * 1024,
  importedShifts: 100_000,
  importedWorkers: 10_000,
  pageSize: 500,
  bulkItems: 1000,
  entriesTogether: 20,
  shiftHours: 24,
  expiryWarningDays: 30,
  attendanceDays: 7,
  exportDays: 7,
  retentionYears: 5,
  reminderHours: 12,
} as const;

export const SIGN_IN_LIMITS = {
  accessTokenMs: 15 * MINUTE_MS,
  idleSessionMs: 30 * DAY_MS,
  codeWindowMs: 10 * MINUTE_MS,
  codeDigits: 6,
  wrongCodes: 5,
  codeLockMs: 15 * MINUTE_MS,
  smsResendMs: 60 * SECOND_MS,
  smsPerDay: 10,
  recoveryCodes: 10,
  wrongPasswordsPerSource: { points: 10, duration: 15 * 60 },
  wrongPasswordsPerAccount: { points: 100, duration: 60 * 60 },
} as const;
