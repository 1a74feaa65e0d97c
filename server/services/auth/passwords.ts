import { hash, verify } from "@node-rs/argon2";
import { checkNewPassword } from "@shared/rules/passwords";
import { normalPassword } from "@shared/rules/sign-in";
import { randomToken, readableCode } from "./keyring";

// The library's default algorithm is argon2id.
export const hashPassword = (password: string) =>
  hash(normalPassword(password), { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 });

/** Node's threads, which do the hashing. */
const THREADS = 4;
let unfinished = 0;
const held: (() => void)[] = [];

/**
 * Hashing empties the processor's caches, so the rest of a sign-in costs far less when several are done
 * in a row. While enough checks wait to keep the threads busy, the finished ones go on in groups.
 */
async function inGroups(check: Promise<boolean>): Promise<boolean> {
  unfinished++;
  await Promise.allSettled([check]);
  unfinished--;
  await new Promise<void>((goOn) => {
    held.push(goOn);
    if (held.length >= 2 * THREADS || unfinished <= 2 * THREADS)
      for (const release of held.splice(0)) release();
  });
  return check;
}

let nobodysHash: Promise<string> | undefined;

/** An account that does not exist costs the same work as one that does. */
export async function matchesPassword(stored: string | null | undefined, password: string): Promise<boolean> {
  nobodysHash ??= hashPassword(randomToken());
  return inGroups(verify(stored ?? (await nobodysHash), normalPassword(password)));
}

export function hashChosenPassword(password: string, field: string): Promise<string> {
  checkNewPassword(password, field);
  return hashPassword(password);
}

export async function issuePassword(): Promise<{ initialPassword: string; passwordHash: string }> {
  const initialPassword = readableCode(3);
  return { initialPassword, passwordHash: await hashPassword(initialPassword) };
}
