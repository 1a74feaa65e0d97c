import { Refusal } from "../errors";
import { LIMITS } from "../limits";

export type Decision = { status: "approved"; reason: null } | { status: "rejected"; reason: string };

export const APPROVAL: Decision = { status: "approved", reason: null };

export function checkedReason(typed: string | null | undefined): string {
  const reason = (typed ?? "").trim();
  const { length } = [...reason];
  if (length < LIMITS.reasonLength.min || length > LIMITS.reasonLength.max) {
    throw new Refusal("reason_length", { field: "reason" });
  }
  return reason;
}

export const rejection = (reason: string | null | undefined): Decision => ({
  status: "rejected",
  reason: checkedReason(reason),
});

export type Versioned = {
  updatedAt: string;
  /** The version that the last submission or decision was made on, by which a repeat is known. */
  actedOn: string | null;
};

/** An entry, an expense or a candidate, as far as deciding on it goes. */
export type Reviewable = Versioned & { status: string; reviewedBy: string | null };

/** Versions always rise, also when the server's clock steps back. */
export const nextVersion = (previous: string | null | undefined, now: Date) =>
  new Date(Math.max(now.getTime(), previous ? Date.parse(previous) + 1 : 0)).toISOString();

export const isRepeat = (record: Versioned, seen: string) =>
  record.actedOn === seen || record.updatedAt === seen;

/** True when the decision is to be written, and false when this reviewer has already made it. */
export function needsDecision(record: Reviewable, decision: Decision, reviewerId: string, seen: string) {
  if (record.status === decision.status && record.reviewedBy === reviewerId && isRepeat(record, seen)) {
    return false;
  }
  if (record.status !== "pending" && record.status !== "candidate") throw new Refusal("wrong_state");
  if (record.updatedAt !== seen) throw new Refusal("stale");
  return true;
}

/** The fields that a decision sets. */
export function decidedFields(record: Versioned, decision: Decision, reviewerId: string, now: Date) {
  const updatedAt = nextVersion(record.updatedAt, now);
  return {
    status: decision.status,
    rejectReason: decision.reason,
    reviewedBy: reviewerId,
    reviewedAt: updatedAt,
    actedOn: record.updatedAt,
    updatedAt,
  };
}

export const UNDECIDED = { rejectReason: null, reviewedBy: null, reviewedAt: null } as const;
