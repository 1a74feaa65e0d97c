import { customType, numeric, uuid } from "drizzle-orm/pg-core";

export const primaryId = () => uuid().primaryKey().defaultRandom();

/** ISO 8601 in UTC. Milliseconds only, so that a version echoed by JavaScript matches exactly. */
export const moment = customType<{ data: string; driverData: string }>({
  dataType: () => "timestamp(3) with time zone",
  // Every connection is set to UTC, so the text is "2027-01-06 07:00:00.12+00".
  fromDriver: (value) =>
    `${value.slice(0, 10)}T${value.slice(11, 19)}.${value.slice(20, -3).padEnd(3, "0")}Z`,
});

export const clockTime = customType<{ data: string; driverData: string }>({
  dataType: () => "time",
  fromDriver: (value) => value.slice(0, 5),
});

export const twoDecimals = (precision: number) => numeric({ precision, scale: 2, mode: "number" });
