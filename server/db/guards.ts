/** The error codes that the triggers in drizzle/ raise. */
export const GUARD_CODES = { overlap: "23P01", deletedEarly: "TS001", erasedUser: "TS002" } as const;
