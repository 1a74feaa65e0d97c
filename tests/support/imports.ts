import { createAgency } from "./agency";

export const importCsv = (office, what, content, { charset, query = "", headers } = {}) =>
  office.post(`/office/imports/${what}${query}`, Buffer.from(content), {
    "content-type": charset ? `text/csv; charset=${charset}` : "text/csv",
    ...headers,
  });

export const csvOf = (rows, separator = ",", lineEnd = "\n") =>
  rows
    .map(
      (cells) =>
        cells.map((cell) => (cell.includes(separator) ? `"${cell}"` : cell)).join(separator) + lineEnd,
    )
    .join("");

const danish = (rows) => csvOf(rows, ";", "\r\n");
const utf16 = (text) => Buffer.from(`\uFEFF${text}`, "utf16le");
const blankLike = (cells) => cells.map(() => "");

/** The ways in which one table gets saved: a name, and the file that it makes of the rows. */
export const SAVED_FORMS = Object.entries({
  "semicolons and Windows line ends": danish,
  "a byte order mark": (rows) => `\uFEFF${danish(rows)}`,
  tabs: (rows) => csvOf(rows, "\t"),
  bars: (rows) => csvOf(rows, "|"),
  "old Mac line ends": (rows) => csvOf(rows, ";", "\r"),
  "no last line end": (rows) => danish(rows).trimEnd(),
  "upper-case headings": ([header, ...rows]) => danish([header.map((cell) => cell.toUpperCase()), ...rows]),
  "a sep= line": (rows) => `sep=;\r\n${danish(rows)}`,
  "a title row": (rows) => `Liste, "uge 9; navn\r\n\r\n${danish(rows)}`,
  "empty rows": (rows) => `\r\n${danish(rows.flatMap((cells) => [blankLike(cells), cells, [""]]))}`,
  "stray spaces": (rows) => danish(rows.map((cells) => cells.map((cell) => ` ${cell}\u00A0 `))),
  "columns in another order": (rows) => danish(rows.map((cells) => cells.toReversed())),
  "its header repeated": (rows) => danish([...rows.slice(0, 2), rows[0], ...rows.slice(2)]),
  "decomposed letters": (rows) => danish(rows).normalize("NFD"),
  "UTF-16": (rows) => utf16(csvOf(rows, "\t", "\r\n")),
  "big-endian UTF-16": (rows) => utf16(danish(rows)).swap16(),
});

export const problemsOf = (reply) => reply.body.error.rows.map(({ line, field }) => [line, field]);

/** An agency whose workers 0071 and 0072 are on the order KØL-3, and whose worker 0073 is on none. */
export async function createPlanningAgency(origin, fields) {
  const agency = await createAgency(origin, fields);
  const company = await agency.addCompany("Kølehuset", { reference: "KØL-3", site: "Hal 1" });
  const workers = await Promise.all(
    ["0071", "0072", "0073"].map((employeeNumber) => agency.addWorker({ employeeNumber })),
  );
  const assignments = [await company.assign(workers[0]), await company.assign(workers[1])];
  const shifts = async () => (await agency.office.must.get("/office/shifts?limit=500")).items;
  return { ...agency, company, workers, assignments, shifts };
}
