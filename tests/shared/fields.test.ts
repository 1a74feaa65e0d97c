import { expect, test } from "vitest";
import { orRefusal } from "@shared/errors";
import * as fields from "@shared/schemas/fields";
import { entryInput } from "@shared/schemas/hours";
import { entryValues } from "../support/agency";
import { verdict } from "../support/rules";

const SCHEMAS = { ...fields, name: fields.text(), note: fields.optionalText() };

test.each([
  ["date", "2028-02-29", "2028-02-29"],
  ["timestamp", "2026-01-05T08:00:00+01:00", "2026-01-05T07:00:00.000Z"],
  ["currency", " dkk ", "DKK"],
  ["id", "0A0A0A0A-0000-4000-8000-00000000000F", "0a0a0a0a-0000-4000-8000-00000000000f"],
  ["name", " Łukasz 🙂 ", "Łukasz 🙂"],
  ["note", "  ", null],
  ["note", undefined, null],
])("%s %j is read as %j", (name, input, read) => expect(fields.parsed(SCHEMAS[name], input)).toBe(read));

test.each([
  ["date", ["2026-02-29", "0000-01-01", "2100-01-01", "2026-1-5", "05-01-2026"]],
  ["month", ["2026-13", "2026-00", "0000-01", "2026-01-05"]],
  ["time", ["24:00", "7:30", "07:60", "07:30:00"]],
  ["timestamp", ["2026-01-05T08:00:00", "0000-01-01T00:00:00Z"]],
  ["money", [1.005, "1", NaN, Infinity]],
  ["name", ["", " ", "a\0b", "\uD83D", "x".repeat(201)]],
  ["phone", ["123", "----", "(  )", "ring"]],
])("%s refuses %j", (name, inputs) => {
  for (const input of inputs)
    expect(
      verdict(() => fields.parsed(SCHEMAS[name], input)),
      String(input),
    ).toBe("invalid_input");
});

test("a refusal names the field", () => {
  const values = entryValues("0a0a0a0a-0000-4000-8000-00000000000f", { breakMinutes: 7.5 });
  expect(orRefusal(() => fields.parsed(entryInput, values)).details.field).toBe("breakMinutes");
});
