import { hash, verify } from "@node-rs/argon2";
import { checkNewPassword } from "@shared/rules/passwords";
import { normalPassword } from "@shared/rules/sign-in";
import { randomToken, readableCode } from "./keyring";

// The library's default algorithm is argon2id.
export const hashPassword = (password: string) =>
  hash(normalPassword(password), { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 });

let nobodysHash: Promise<string> | undefined;

/** An account that does not exist costs the same work as one that does. */
export async function matchesPassword(stored: string | null | undefined, password: string): Promise<boolean> {
  nobodysHash ??= hashPassword(randomToken());
  return verify(stored ?? (await nobodysHash), normalPassword(password));
}

export function hashChosenPassword(password: string, field: string): Promise<string> {
  checkNewPassword(password, field);
  return hashPassword(password);
}

export async function issuePassword(): Promise<{ initialPassword: string; passwordHash: string }> {
  const initialPassword = readableCode(3);
  return { initialPassword, passwordHash: await hashPassword(initialPassword) };
}
