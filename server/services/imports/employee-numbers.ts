import { and, eq, isNotNull, sql } from "drizzle-orm";
import type { Database } from "../../db/connection";
import { users } from "../../db/schema";
import type { Office } from "../callers";

export const EMPLOYEE_NUMBER_COLUMN = {
  headings: ["Medarbejdernummer", "Medarbejdernr", "Lønnummer", "Lønnr", "Employee no", "Employee ID"],
};

const withoutZeros = (number: string) => (/^\d+$/.test(number) ? number.replace(/^0+(?=\d)/, "") : number);

export type EmployeeNumbers = Awaited<ReturnType<typeof employeeNumbersOf>>;

export async function employeeNumbersOf(db: Database, office: Office) {
  const holders = await db
    .select({
      id: users.id,
      number: sql<string>`${users.employeeNumber}`,
      isWorker: sql<boolean>`${users.role} = 'worker' and ${users.erasedAt} is null`,
    })
    .from(users)
    .where(and(eq(users.agencyId, office.agencyId), isNotNull(users.employeeNumber)));
  const byNumber = new Map(holders.map((holder) => [holder.number.toLowerCase(), holder]));
  const byDigits = new Map(holders.map(({ number }) => [withoutZeros(number), number]));

  return {
    workerId: (number: string) => byNumber.get(number.toLowerCase())?.id,

    /** Why a number can be neither a known worker's nor a new one's. */
    objection(number: string): string | undefined {
      const holder = byNumber.get(number.toLowerCase());
      if (holder) return holder.isWorker ? undefined : `${number} belongs to a customer or a deleted worker`;
      const padded = byDigits.get(withoutZeros(number));
      if (padded) {
        return `No worker has ${number}, but one has ${padded}. Excel drops leading zeros: format the column as text`;
      }
      const isFigure = /^\d+([.,]0+|([.,]\d+)?E\+\d+)$/i.test(number);
      return isFigure ? `Excel has rewritten ${number} as a figure: format the column as text` : undefined;
    },
  };
}
