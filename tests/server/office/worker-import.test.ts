import { afterAll, beforeAll, expect, test, vi } from "vitest";
import * as passwords from "@/server/services/auth/passwords";
import { LIMITS } from "@shared/limits";
import { createAgency } from "../../support/agency";
import { csvOf, importCsv, problemsOf, SAVED_FORMS } from "../../support/imports";
import { startTestServer } from "../../support/test-server";

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

const HEADER = ["employeeNumber", "username", "fullName", "email", "phone"];
const DANISH_HEADER = ["Medarbejdernr.", "Brugernavn", "Navn", "E-mail", "Tlf."];
const ROWS = [
  ["0071", "soeren", "Søren Åprøve", "soeren@example.test", "+45 00 00 00 71"],
  ["0072", "aerlig", "Ærlig; Test, jr.", "", ""],
];
const RECORDS = [
  { employeeNumber: "0072", username: "aerlig", fullName: "Ærlig; Test, jr.", email: null, phone: null },
  {
    employeeNumber: "0071",
    username: "soeren",
    fullName: "Søren Åprøve",
    email: "soeren@example.test",
    phone: "+45 00 00 00 71",
  },
];

const usersOf = async (office) => (await office.must.get("/office/users")).items;
const many = (count) =>
  csvOf([
    HEADER.slice(0, 3),
    ...Array.from({ length: count }, (_, at) => [`N${at}`, `u${at}`, `Test ${at}`]),
  ]);

async function imported(content, options) {
  const { office } = await createAgency(server.url);
  return { ...(await importCsv(office, "workers", content, options)), users: await usersOf(office) };
}

test("new workers get first passwords that sign in, and known ones are left as they are", async () => {
  const { office, signIn } = await createAgency(server.url);
  const first = await importCsv(office, "workers", csvOf([HEADER, ...ROWS]));
  expect(first.body).toMatchObject({
    created: RECORDS.toReversed().map(({ username }) => ({ username })),
    known: 0,
  });
  const renamed = ["0071", "other", "Another Name", "", ""];
  const again = await importCsv(office, "workers", csvOf([HEADER, renamed, ROWS[1]]));
  expect(again.body).toEqual({ created: [], known: 2, ignoredColumns: [] });
  expect(await usersOf(office)).toMatchObject(RECORDS);
  const { user } = (await signIn("Soeren@Example.test", first.body.created[0].initialPassword)).body;
  expect(user).toMatchObject({ role: "worker", employeeNumber: "0071", hasIssuedPassword: true });
});

test.each(SAVED_FORMS)("a Danish list with %s gives the same workers", async (_name, save) => {
  expect((await imported(save([DANISH_HEADER, ...ROWS]))).users).toMatchObject(RECORDS);
});

test("the encoding is never guessed: a byte order mark decides, then the charset, then UTF-8", async () => {
  const text = csvOf([DANISH_HEADER, ...ROWS], ";");
  const ansi = Buffer.from(text, "latin1");
  expect((await imported(ansi, { charset: "windows-1252" })).users).toMatchObject(RECORDS);
  expect((await imported(`\uFEFF${text}`, { charset: "windows-1252" })).users).toMatchObject(RECORDS);
  const polish = await imported(csvOf([HEADER, ROWS[0], ["9", "zofia", "Żaneta Łączka"]]));
  expect(polish.users.map((user) => user.fullName)).toEqual(["Søren Åprøve", "Żaneta Łączka"]);

  const unnamed = await imported(ansi);
  expect(unnamed).toMatchObject({ status: 422, code: "import_failed", users: [] });
  expect(unnamed.body.error.message).toMatch(/Line 2: .*--encoding windows-1252/);
  expect((await imported(Buffer.from(text, "utf16le"))).body.error.message).toContain("--encoding utf-16le");
  expect((await imported(text, { charset: "klingon" })).body.error).toMatchObject({
    code: "invalid_input",
    field: "charset",
  });
});

test("every bad row is named by its line in the file, and nothing is imported", async () => {
  const { office, addWorker } = await createAgency(server.url);
  await addWorker({ username: "taken", employeeNumber: "0050" });
  const lines = [
    "Nye vikarer",
    HEADER.join(),
    '1,good,"Two\nLines",,',
    "2,,No Username,,",
    "  ",
    "3,c,Bad Details,not-an-address,call me",
    "1,d,Same Number,,",
    "4,TAKEN,Taken Name,,",
    "5,e,Same As Above,GOOD@x.test,",
    "6,good@x.test,Same As Above,,",
    "50,f,Lost Zeros,,",
    "7,g,Comma, Unquoted,,20000000",
    '"1,23E+11",h,Rewritten,,',
  ];
  const reply = await importCsv(office, "workers", lines.join("\r\n"));
  expect(problemsOf(reply)).toEqual([
    [5, "username"],
    [7, "email"],
    [7, "phone"],
    [8, "employeeNumber"],
    [9, "username"],
    [11, "username"],
    [12, "employeeNumber"],
    [13, undefined],
    [14, "employeeNumber"],
  ]);
  expect(reply.body.error.rows[6].message).toMatch(/one has 0050.*leading zeros/);
  expect(await usersOf(office)).toHaveLength(1);
});

test.each([
  ["an empty file", "", "a column named employeeNumber or Medarbejdernummer"],
  ["a missing column", "Medarbejdernummer;Navn\n1;A", "a column named username or Brugernavn"],
  ["two columns that mean the same", "Lønnr;Brugernavn;Navn;Telefon;Mobil\n", '"Telefon" and "Mobil"'],
  ["an unclosed quote", `${HEADER}\n1,a,A,,\n\n2,b,"B,,\n3,c,C,,\n`, "Line 4: A quotation mark"],
  ["an endless line", `${HEADER}\n\n${",".repeat(1e6)}`, "Line 3: A line is at most"],
  ["a workbook", "PK\x03\x04\x14\0\x06\0", "Save a workbook as CSV"],
])("%s is refused with its cause", async (_name, content, cause) => {
  const reply = await imported(content);
  expect(reply).toMatchObject({ status: 422, users: [] });
  expect(reply.body.error.message).toContain(cause);
});

test("columns that mean nothing here are reported, and a row with nothing else is empty", async () => {
  const reply = await imported("Navn;Afdeling;Brugernavn;;Medarbejdernummer;\nA;Syd;a;x;1;\n;Nord;;;;\n");
  expect(reply.body).toMatchObject({
    created: [{ fullName: "A" }],
    ignoredColumns: ["Afdeling", "column 4"],
  });
});

test("a file past the limits is refused", async () => {
  expect(await imported(many(LIMITS.importedWorkers + 1))).toMatchObject({ code: "too_large", users: [] });
  expect(await imported(Buffer.alloc(LIMITS.importBytes + 1, "a"))).toMatchObject({ code: "too_large" });
});

test("the same file sent twice at once creates each worker once", async () => {
  const { office } = await createAgency(server.url);
  const replies = await Promise.all([1, 2].map(() => importCsv(office, "workers", many(4))));
  expect(replies.map(({ body }) => [body.created.length, body.known]).sort()).toEqual([
    [0, 4],
    [4, 0],
  ]);
});

test("a caller who asks for lines gets progress, and then the result", async () => {
  const reply = await imported(many(3), { headers: { accept: "application/x-ndjson" } });
  expect(
    reply.bytes
      .toString()
      .trim()
      .split("\n")
      .map((line) => JSON.parse(line)),
  ).toMatchObject([
    { progress: { done: 2, total: 3 } },
    { progress: { done: 3, total: 3 } },
    { result: { created: [{}, {}, {}], known: 0 } },
  ]);
});

/** Starts an import that stops at its second pair of passwords until `resume` is called. */
async function pausedImport(office, signal) {
  const { issuePassword } = passwords;
  let resume;
  const resumed = new Promise((resolve) => (resume = resolve));
  const spy = vi.spyOn(passwords, "issuePassword").mockImplementation(async () => {
    if (spy.mock.calls.length > 2) await resumed;
    return issuePassword();
  });
  const response = await fetch(`${server.url}/api/office/imports/workers`, {
    method: "POST",
    headers: { authorization: `Bearer ${office.token}`, accept: "application/x-ndjson" },
    body: many(4),
    signal,
  });
  return { response, resume: () => (spy.mockRestore(), resume()) };
}

test("a caller who hangs up would never see the passwords, so nothing is stored", async () => {
  const { office } = await createAgency(server.url);
  const caller = new AbortController();
  const { resume } = await pausedImport(office, caller.signal);
  caller.abort();
  expect(await usersOf(office)).toEqual([]);
  resume();
  expect((await importCsv(office, "workers", many(4))).body.created).toHaveLength(4);
});

test("a refusal that comes after progress is the last line", async () => {
  const { office, addWorker } = await createAgency(server.url);
  const { response, resume } = await pausedImport(office);
  await addWorker({ username: "u1" });
  resume();
  const last = JSON.parse((await response.text()).trim().split("\n").at(-1));
  expect(last.error).toMatchObject({ code: "import_failed", rows: [{ line: 3, field: "username" }] });
  expect(await usersOf(office)).toHaveLength(1);
});
