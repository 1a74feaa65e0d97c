import { and, eq, getTableColumns, sql, type SQL } from "drizzle-orm";
import { found, Refusal } from "@shared/errors";
import type { Paging } from "@shared/schemas/fields";
import type { AgencyInput } from "@shared/schemas/office";
import type { Context } from "../../context";
import { only, prepared, type Database } from "../../db/connection";
import { keyset } from "../../db/keyset";
import { agencies, companies } from "../../db/schema";
import { randomToken, tokenHash } from "../auth/keyring";
import type { Office } from "../callers";
import { checkedTimeZone } from "../zones";

const { officeKeyHash, ...agencyColumns } = getTableColumns(agencies);

export const newOfficeKey = () => `office_${randomToken()}`;

export async function createAgency(db: Database, input: AgencyInput, officeKey = newOfficeKey()) {
  const agency = { ...input, timeZone: checkedTimeZone(input.timeZone), officeKeyHash: tokenHash(officeKey) };
  return { ...only(await db.insert(agencies).values(agency).returning(agencyColumns)), officeKey };
}

async function replaceKey(db: Database, which: SQL) {
  const officeKey = newOfficeKey();
  const [agency] = await db
    .update(agencies)
    .set({ officeKeyHash: tokenHash(officeKey) })
    .where(which)
    .returning(agencyColumns);
  return { ...found(agency), officeKey };
}

export const rotateOwnKey = ({ db }: Context, office: Office) =>
  replaceKey(db, eq(agencies.id, office.agencyId));

export const replaceLostKey = ({ db }: Context, companyCode: string) =>
  replaceKey(db, eq(agencies.companyCode, companyCode));

const selectByKey = prepared((db) =>
  db
    .select({ agencyId: agencies.id, timeZone: agencies.timeZone, defaultCurrency: agencies.defaultCurrency })
    .from(agencies)
    .where(eq(officeKeyHash, sql.placeholder("hash")))
    .prepare("select_agency_by_key"),
);

export async function officeFor({ db }: Context, key: string): Promise<Office> {
  const [agency] = await selectByKey(db).execute({ hash: tokenHash(key) });
  if (!agency) throw new Refusal("wrong_credentials", { message: "The office key is missing or wrong" });
  return { ...agency, role: "office" };
}

const ownCompanies = (office: Office) => eq(companies.agencyId, office.agencyId);
const byName = keyset({ name: companies.name, id: companies.id });

export const listCompanies = ({ db }: Context, office: Office, paging: Paging) =>
  byName.list(db.select().from(companies), ownCompanies(office), paging);

export const createCompany = async ({ db }: Context, office: Office, name: string) =>
  only(await db.insert(companies).values({ agencyId: office.agencyId, name }).returning());

export const renameCompany = async ({ db }: Context, office: Office, id: string, name: string) =>
  found(
    (
      await db
        .update(companies)
        .set({ name })
        .where(and(ownCompanies(office), eq(companies.id, id)))
        .returning()
    )[0],
  );

export async function checkOwnCompany(db: Database, office: Office, id: string): Promise<void> {
  found(
    (
      await db
        .select()
        .from(companies)
        .where(and(ownCompanies(office), eq(companies.id, id)))
    )[0],
    "customerCompanyId",
  );
}
