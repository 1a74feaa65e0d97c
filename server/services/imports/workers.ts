import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import type * as z from "zod";
import { chunks } from "@shared/collections";
import type { RowProblem } from "@shared/errors";
import { LIMITS } from "@shared/limits";
import { importedWorker, type WorkerImport } from "@shared/schemas/office";
import { oneAtATime } from "@shared/turns";
import type { Context } from "../../context";
import { takeTurn, type Database } from "../../db/connection";
import { signInNames, users } from "../../db/schema";
import { issuePassword } from "../auth/passwords";
import type { Office } from "../callers";
import { namesOf } from "../office/users";
import { EMPLOYEE_NUMBER_COLUMN, employeeNumbersOf } from "./employee-numbers";
import type { Columns } from "./header";
import { forEachInTurns, importFailure, type ImportJob } from "./job";
import { readTable, type Table } from "./table";

type Details = z.output<typeof importedWorker>;
type Listed = { line: number; details: Details };

const COLUMNS: Columns<keyof Details> = {
  employeeNumber: EMPLOYEE_NUMBER_COLUMN,
  username: { headings: ["Brugernavn", "Login"] },
  fullName: { headings: ["Navn", "Fulde navn", "Name"] },
  email: { headings: ["E-mail", "Mail", "E-mailadresse", "Email address"], optional: true },
  phone: { headings: ["Telefon", "Telefonnummer", "Tlf", "Mobil", "Phone number", "Mobile"], optional: true },
};

async function readWorkers({ rows, problems }: Table<keyof Details>): Promise<Listed[]> {
  const listed: Listed[] = [];
  const lineByNumber = new Map<string, number>();
  await forEachInTurns(rows, ({ line, cells }) => {
    const { data: details, error } = importedWorker.safeParse(cells);
    for (const issue of error?.issues ?? []) {
      const field = issue.path[0] as keyof Details;
      if (cells[field]) problems.push({ line, field, message: issue.message });
      else if (issue.code === "too_small") problems.push({ line, field, message: "The cell is empty" });
    }
    if (!details) return;
    const earlier = lineByNumber.get(details.employeeNumber.toLowerCase());
    if (earlier)
      return void problems.push({ line, field: "employeeNumber", message: `Repeats line ${earlier}` });
    lineByNumber.set(details.employeeNumber.toLowerCase(), line);
    listed.push({ line, details });
  });
  return listed;
}

/** The workers whom the agency does not have yet. Refuses the file if any row has a problem. */
async function newAmong<Worker extends Listed>(
  db: Database,
  office: Office,
  listed: Worker[],
  earlierProblems: RowProblem[] = [],
): Promise<Worker[]> {
  const numbers = await employeeNumbersOf(db, office);
  const taken = await db.select().from(signInNames).where(eq(signInNames.agencyId, office.agencyId));
  const owners = new Map(taken.map(({ name }) => [name, "Another user"]));
  const problems = [...earlierProblems];
  const fresh: Worker[] = [];
  await forEachInTurns(listed, (worker) => {
    const { line, details } = worker;
    const objection = numbers.objection(details.employeeNumber);
    if (objection) return void problems.push({ line, field: "employeeNumber", message: objection });
    if (numbers.workerId(details.employeeNumber)) return;
    for (const [at, name] of namesOf(details).entries()) {
      const owner = owners.get(name);
      if (owner)
        problems.push({ line, field: at ? "email" : "username", message: `${owner} signs in as ${name}` });
      else owners.set(name, `The worker on line ${line}`);
    }
    fresh.push(worker);
  });
  if (problems.length) throw importFailure(problems);
  return fresh;
}

// Node has four threads for hashing. All imports together take two, so that sign-ins never wait.
const HASHES_AT_ONCE = 2;
const inTurn = oneAtATime();

async function withPasswords(workers: Listed[], job: ImportJob) {
  const issued = [];
  for (const batch of chunks(workers, HASHES_AT_ONCE)) {
    job.checkWanted();
    const turn = inTurn(() =>
      Promise.all(batch.map(async (worker) => ({ ...worker, ...(await issuePassword()), id: randomUUID() }))),
    );
    issued.push(...(await turn));
    job.report({ done: issued.length, total: workers.length });
  }
  return issued;
}

export async function importWorkers({ db }: Context, office: Office, job: ImportJob): Promise<WorkerImport> {
  const { agencyId } = office;
  const table = await readTable(job, COLUMNS, LIMITS.importedWorkers);
  const listed = await readWorkers(table);
  const issued = await withPasswords(await newAmong(db, office, listed, table.problems), job);

  return db.transaction(async (tx) => {
    // Hashing can take minutes, and another import may have brought the same workers meanwhile.
    await takeTurn(tx, `workers ${agencyId}`);
    const fresh = await newAmong(tx, office, issued);
    for (const batch of chunks(fresh, 200)) {
      const role = "worker" as const;
      await tx
        .insert(users)
        .values(
          batch.map(({ id, details, passwordHash }) => ({ ...details, id, agencyId, role, passwordHash })),
        );
      await tx
        .insert(signInNames)
        .values(
          batch.flatMap(({ id, details }) =>
            namesOf(details).map((name) => ({ agencyId, userId: id, name })),
          ),
        );
    }
    // The reply is the only copy of the passwords.
    job.checkWanted();
    return {
      created: fresh.map(({ id, details: { employeeNumber, username, fullName }, initialPassword }) => ({
        id,
        employeeNumber,
        username,
        fullName,
        initialPassword,
      })),
      known: listed.length - fresh.length,
      ignoredColumns: table.ignoredColumns,
    };
  });
}
