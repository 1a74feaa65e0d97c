export const ROLES = ["worker", "customer"] as const;
export const LANGUAGES = ["da", "en"] as const;
export const TWO_FACTOR_METHODS = ["none", "totp", "sms"] as const;
export const CODE_METHODS = ["totp", "sms", "recovery"] as const;
export const ORDER_STATUSES = ["open", "staffed", "closed"] as const;
export const ASSIGNMENT_STATUSES = ["candidate", "approved", "rejected", "active", "ended"] as const;
export const ENTRY_STATUSES = ["draft", "pending", "approved", "rejected"] as const;
export const ENTRY_ACTIONS = ["created", "edited", "submitted", "approved", "rejected", "deleted"] as const;
export const ENTRY_FLAGS = [
  "off_plan",
  "unplanned",
  "absent",
  "resubmitted",
  "clock_change",
  "short_rest",
  "submitted_early",
] as const;
export const REVIEW_STATUSES = ["pending", "approved", "rejected"] as const;
export const EXPENSE_CATEGORIES = ["travel", "meals", "materials", "other"] as const;
export const CV_KINDS = ["experience", "education", "skill"] as const;
export const DOCUMENT_TYPES = ["certificate", "id", "cv", "other"] as const;
export const FILE_TYPES = ["image/jpeg", "image/png", "application/pdf"] as const;
export const ATTENDANCE_STATUSES = ["present", "absent", "late"] as const;
export const PRIVACY_KINDS = ["export", "deletion"] as const;
export const PRIVACY_STATUSES = ["requested", "processing", "completed", "refused"] as const;
export const PUSH_PLATFORMS = ["ios", "android"] as const;
export const PUSH_CHANNEL = "default";

export type Role = (typeof ROLES)[number];
export type Language = (typeof LANGUAGES)[number];
export type CodeMethod = (typeof CODE_METHODS)[number];
export type AssignmentStatus = (typeof ASSIGNMENT_STATUSES)[number];
export type EntryStatus = (typeof ENTRY_STATUSES)[number];
export type EntryAction = (typeof ENTRY_ACTIONS)[number];
export type EntryFlag = (typeof ENTRY_FLAGS)[number];
export type ReviewStatus = (typeof REVIEW_STATUSES)[number];
export type FileType = (typeof FILE_TYPES)[number];
export type PrivacyKind = (typeof PRIVACY_KINDS)[number];
export type PushPlatform = (typeof PUSH_PLATFORMS)[number];
