import { dictionary } from "@zxcvbn-ts/language-common";
import { Refusal } from "../errors";
import { checkPasswordLength, normalPassword } from "./sign-in";

// Apart from the other sign-in rules, because the list is too large for the app's bundle.

const DANISH_FAVOURITES = [
  "adgangskode",
  "kodeord1",
  "kodeord123",
  "danmark1",
  "danmark123",
  "sommer123",
  "vikar123",
  "vikar1234",
  "velkommen",
  "velkommen1",
];

const COMMON = new Set([...dictionary["passwords-common"], ...DANISH_FAVOURITES]);

// The list leaves out repeats and runs, which its own library finds by pattern.
const REPEATED = /^(.{1,4})\1+$/su;
const RUNS = ["01234567890", "09876543210", "abcdefghijklmnopqrstuvwxyz"];

export function checkNewPassword(password: string, field: string): void {
  checkPasswordLength(password, field);
  const lowered = normalPassword(password).toLowerCase();
  if (COMMON.has(lowered) || REPEATED.test(lowered) || RUNS.some((run) => run.includes(lowered))) {
    throw new Refusal("password_common", { field });
  }
}
