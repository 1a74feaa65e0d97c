import { DAY_MS, LIMITS } from "../limits";

export const isOpenRequest = ({ status }: { status: string }) =>
  status === "requested" || status === "processing";

export const exportExpiry = (completedAt: Date) =>
  new Date(completedAt.getTime() + LIMITS.exportDays * DAY_MS);

/** Bookkeeping records are kept for five years from the end of the year that they belong to. */
export const purgeDate = (erasedOn: string) =>
  `${Number(erasedOn.slice(0, 4)) + LIMITS.retentionYears + 1}-01-01`;
