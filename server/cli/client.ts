import { createInterface } from "node:readline";
import { Readable } from "node:stream";
import type { RowProblem } from "@shared/errors";
import { LIMITS } from "@shared/limits";
import type { Page } from "@shared/schemas/fields";
import type { ImportProgress } from "@shared/schemas/office";
import { CommandFailure, EXIT, systemCode } from "./failure";
import type { Fields } from "./output";

export const DEFAULT_URL = "http://127.0.0.1:3000";

export type Call = {
  key: "OFFICE_KEY" | "OPERATOR_KEY";
  method: string;
  path: string;
  query?: Record<string, string>;
  body?: string | FormData | Blob;
  headers?: Record<string, string>;
};

type ErrorBody = { code: string; message: string; field?: string; rows?: RowProblem[] };

function refusalOf({ code, message, field, rows }: ErrorBody): CommandFailure {
  const exitCode = code === "server_error" || code === "unavailable" ? EXIT.noAnswer : EXIT.refused;
  if (rows) {
    const lines = rows.map((row) => `  line ${row.line}${row.field ? `, ${row.field}` : ""}: ${row.message}`);
    return new CommandFailure(exitCode, [`Nothing was imported (${code})`, ...lines]);
  }
  const where = field && !message.startsWith(field) ? `${field}: ` : "";
  return new CommandFailure(exitCode, [`${where}${message} (${code})`]);
}

function addressOf({ path, query }: Call): URL {
  const origin = (process.env.TIMESHEET_URL || DEFAULT_URL).trim().replace(/(\/api)?\/*$/, "");
  if (!/^https?:\/\//i.test(origin) || !URL.canParse(origin)) {
    throw new CommandFailure(EXIT.usage, [`TIMESHEET_URL must be an address such as ${DEFAULT_URL}`]);
  }
  const address = new URL(`${origin}/api${path}`);
  address.search = new URLSearchParams(query).toString();
  return address;
}

/** Sends the call and reads its answer. Whatever goes wrong becomes a message and an exit code. */
async function exchange<Result>(call: Call, read: (response: Response) => Promise<Result>): Promise<Result> {
  const address = addressOf(call);
  const key = process.env[call.key]?.trim() ?? "";
  if (!/^[ -~]+$/.test(key)) throw new CommandFailure(EXIT.usage, [`Set ${call.key} in the environment`]);
  const unusable = (cause: string) =>
    new CommandFailure(EXIT.noAnswer, [
      `No usable answer from ${address.origin} (${cause}). Check TIMESHEET_URL, and that the server is running`,
    ]);
  try {
    const { method, body } = call;
    const headers = { ...call.headers, authorization: `Bearer ${key}` };
    // Following a redirect would turn a change into a read, and report success.
    const response = await fetch(address, { method, body, headers, redirect: "manual" });
    if (response.ok && !response.headers.get("content-type")?.includes("html")) return await read(response);
    const answer: { error?: ErrorBody } | null = await response.json().catch(() => null);
    throw answer?.error?.code ? refusalOf(answer.error) : unusable(`HTTP ${response.status}`);
  } catch (error) {
    throw error instanceof CommandFailure ? error : unusable(systemCode(error));
  }
}

export const readRecord = (call: Call): Promise<Fields> =>
  exchange(call, async (response) => (response.status === 204 ? {} : response.json()));

export const readBytes = (call: Call) =>
  exchange(call, async (response) => Buffer.from(await response.arrayBuffer()));

export async function readAllPages(call: Call): Promise<Fields[]> {
  const items: Fields[] = [];
  let cursor: string | null = null;
  do {
    const query = { ...call.query, limit: String(LIMITS.pageSize), ...(cursor ? { cursor } : {}) };
    const page: Page<Fields> = await exchange({ ...call, query }, (response) => response.json());
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

export const readWithProgress = (call: Call, report: (progress: ImportProgress) => void): Promise<Fields> =>
  exchange({ ...call, headers: { accept: "application/x-ndjson" } }, async ({ body }) => {
    for await (const text of createInterface(Readable.from(body ?? []))) {
      const line: { progress?: ImportProgress; result?: Fields; error?: ErrorBody } = JSON.parse(text);
      if (line.progress) report(line.progress);
      if (line.error) throw refusalOf(line.error);
      if (line.result) return line.result;
    }
    throw new Error("The answer ended early");
  });
