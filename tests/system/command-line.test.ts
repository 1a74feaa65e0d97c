import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { createServer } from "node:http";
import { once } from "node:events";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { parse } from "csv-parse/sync";
import { afterAll, beforeAll, expect, test } from "vitest";
import { version } from "@/package.json";
import { addUp } from "@shared/rules/totals";
import { createAgency, createPlacement, seen } from "../support/agency";
import { createPostgresDatabase } from "../support/databases";
import { httpClient, KEYS } from "../support/http";
import { startServerProcess } from "../support/server-process";

let folder, database, server;
beforeAll(async () => {
  [folder, database] = await Promise.all([mkdtemp(join(tmpdir(), "timesheet-")), createPostgresDatabase()]);
  server = await startServerProcess({ ...KEYS, DATABASE_URL: database.url, DATA_DIR: folder });
});
afterAll(async () => {
  await server.stop();
  await Promise.all([database.drop(), rm(folder, { recursive: true })]);
});

const run = (line, environment = {}) =>
  new Promise((finished) => {
    const args = [resolve("dist/server/cli.mjs"), ...line.split(" ")];
    const options = { cwd: folder, env: { TIMESHEET_URL: server.url, ...environment } };
    execFile(process.execPath, args, options, (error, stdout, stderr) =>
      finished({ status: error?.code ?? 0, stdout, stderr }),
    );
  });

function backOffice(environment) {
  const office = (line) => run(`office ${line}`, environment);
  async function json(line) {
    const { status, stdout, stderr } = await office(`${line} --json`);
    if (status) throw new Error(stderr);
    return JSON.parse(stdout);
  }
  return { office, json };
}

const write = (name, content) => writeFile(join(folder, name), content);

test("the command line and the app's API take a new agency to a payroll file that equals the calendar", async () => {
  const { officeKey } = await backOffice(KEYS).json("agencies create --company-code nord --name Nord");
  const { office, json } = backOffice({ OFFICE_KEY: officeKey });
  const ofCompany = `--customer-company-id ${(await json("companies create --name Kølehuset")).id}`;
  const contact = await json(`users create --role customer --username lone --full-name Lone ${ofCompany}`);
  const order = await json(
    `orders create ${ofCompany} --title Pak --site Køge --start-date 2026-01-01 --reference P-1`,
  );

  await write(
    "workers.csv",
    Buffer.from("Medarbejdernummer;Brugernavn;Navn\r\n0007;soeren;Søren Prøve\r\n", "latin1"),
  );
  const [hired] = (await json("import workers workers.csv --encoding windows-1252")).created;
  await json(`assignments create --order-id ${order.id} --worker-id ${hired.id} --status active`);
  const plan = ["02.03.2026;8.00;15.20", "03.03.2026;8.00;15.20", "04.03.2026;22.00;6.00"];
  await write(
    "shifts.csv",
    ["Medarbejdernummer;Ordre;Dato;Start;Slut", ...plan.map((row) => `0007;P-1;${row}`)].join("\n"),
  );
  expect(await json("import shifts shifts.csv --date-order dmy")).toMatchObject({ created: 3 });

  const [worker, customer] = await Promise.all(
    [hired, contact].map(async ({ username, initialPassword: password }) => {
      const reply = await httpClient(server.url).must.post("/auth/login", {
        companyCode: "NORD",
        username,
        password,
      });
      return httpClient(server.url, reply.accessToken);
    }),
  );
  for (const shift of (await worker.must.get("/shifts")).items) {
    const draft = await worker.must.put(`/hours/${randomUUID()}`, { ...shift, breakMinutes: 30 });
    await worker.must.post(`/hours/${draft.id}/submit`, seen(draft));
  }
  await customer.must.post("/hours/approve", { items: (await customer.must.get("/hours")).items.map(seen) });

  const payroll = await json("payroll-runs create --through 2026-03-31");
  expect((await office(`payroll-runs download ${payroll.id} --output march.csv`)).status).toBe(0);
  const lines = parse(await readFile(join(folder, "march.csv")), {
    bom: true,
    delimiter: ";",
    columns: true,
  });
  expect(lines).toMatchObject(plan.map(() => ({ employeeNumber: "0007", worker: "Søren Prøve" })));
  const [calendar] = (await worker.must.get("/hours/months")).items;
  const paid = addUp(lines.map((line) => Number(line.hours.replace(",", "."))));
  expect([paid, payroll.hours, calendar.approved]).toEqual([21.16, 21.16, 21.16]);

  expect(await office(`payroll-runs download ${payroll.id} --output shifts.csv`)).toMatchObject({
    status: 2,
    stderr: "error: shifts.csv already exists\n",
  });
});

test("a large import shows progress apart from its result, and a list has every page", async () => {
  const { office, worker, company } = await createPlacement(server.url);
  await office.must.patch(`/office/users/${worker.id}`, { employeeNumber: "1" });
  await office.must.patch(`/office/orders/${company.order.id}`, { reference: "R" });
  const days = Array.from({ length: 1200 }, (_, day) =>
    new Date(Date.UTC(2021, 0, day + 1)).toISOString().slice(0, 10),
  );
  await write(
    "long.csv",
    ["employeeNumber,order,date,start,end", ...days.map((day) => `1,R,${day},7,15`)].join("\n"),
  );
  const commands = backOffice({ OFFICE_KEY: office.token });
  const { stdout, stderr } = await commands.office("import shifts long.csv");
  expect(stderr).toBe("500 of 1200 rows\n1000 of 1200 rows\n1200 of 1200 rows\n");
  expect(stdout).toMatch(/^created +1200$/m);
  expect((await commands.json("shifts list")).map((shift) => shift.workDate)).toEqual(days);
});

test("a payslip is uploaded, fetched and withdrawn, and a worker is deactivated", async () => {
  const { office: api, worker } = await createPlacement(server.url);
  const { office, json } = backOffice({ OFFICE_KEY: api.token });
  await write("pay.pdf", "%PDF-1.4\n%%EOF\n");
  const period = "--period-start 2026-01-01 --period-end 2026-01-31";
  const payslip = await json(
    `payslips upload pay.pdf --worker-id ${worker.id} ${period} --net-amount 18250,50`,
  );
  expect(payslip).toMatchObject({ netAmount: 18250.5, currency: "DKK" });
  expect((await office(`media download ${payslip.pdfUrl.split("/").at(-1)}`)).stdout).toBe(
    "%PDF-1.4\n%%EOF\n",
  );
  expect((await office(`payslips withdraw ${payslip.id}`)).stdout).toBe("Done\n");
  expect((await office(`users deactivate ${worker.id}`)).stdout).toMatch(
    /^unsubmitted +drafts 0, rejected 0$/m,
  );
});

test("users' text cannot steer the terminal", async () => {
  const { office: api } = await createAgency(server.url);
  const name = "A\u001b[2J\u009b1m\u202eB\nC";
  const { id } = await api.must.post("/office/companies", { name });
  const { office } = backOffice({ OFFICE_KEY: api.token });
  expect((await office("companies list")).stdout).toBe(
    `${"id".padEnd(38)}name\n${id}  A\\u001b[2J\\u009b1m\\u202eB C\n`,
  );
  const { stdout } = await office("companies list --json");
  expect(stdout).toMatch(/^[ -~\n]+$/);
  expect(JSON.parse(stdout)).toMatchObject([{ name }]);
});

test("each kind of failure has its exit code and a message that says what to change", async () => {
  const { officeKey: OFFICE_KEY } = await createAgency(server.url);
  await write("bad.csv", "employeeNumber,username,name\n1,a b,A\n2,b,\n");
  const cases = [
    [
      "office import workers bad.csv",
      {},
      1,
      /line 2, username: Must not contain spaces\n +line 3, fullName: The cell is empty/,
    ],
    ["office payroll-runs create --through 2026-02-30", {}, 1, /through: Must be a real date/],
    ["office users list", { OFFICE_KEY: "wrong" }, 1, /office key is missing or wrong/],
    ["serve", { PORT: "many" }, 1, /PORT/],
    ["office users list", { OFFICE_KEY: "" }, 2, /Set OFFICE_KEY/],
    ["office users list", { TIMESHEET_URL: "timesheet" }, 2, /TIMESHEET_URL must be/],
    ["office users lsit", {}, 2, /Did you mean list/],
    ["office companies create", {}, 2, /--name/],
    ["office import shifts nowhere.csv", {}, 2, /Cannot read nowhere.csv/],
  ];
  for (const [line, environment, status, message] of cases) {
    const outcome = await run(line, { OFFICE_KEY, ...environment });
    expect(outcome, line).toEqual({ status, stdout: "", stderr: expect.stringMatching(message) });
  }
});

test.each([
  ["redirects", (response) => response.writeHead(301, { location: "/" }).end()],
  ["is some other site", (response) => response.writeHead(200, { "content-type": "text/html" }).end("<p>")],
  ["hangs up", (response) => response.destroy()],
  [
    "is cut off halfway",
    (response) => response.write('{"progress":{"done":1,"total":2}}\n', () => response.destroy()),
  ],
])("a server that %s gives exit code 3", async (_name, answer) => {
  const standIn = createServer((_request, response) => answer(response)).listen(0, "127.0.0.1");
  await once(standIn, "listening");
  await write("any.csv", "");
  const TIMESHEET_URL = `http://127.0.0.1:${standIn.address().port}`;
  const outcome = await run("office import workers any.csv", { TIMESHEET_URL, OFFICE_KEY: "any" });
  standIn.close();
  expect(outcome).toEqual({ status: 3, stdout: "", stderr: expect.stringContaining("No usable answer") });
});

test("help has examples, and the version is the package's", async () => {
  expect(await run("--version")).toMatchObject({ status: 0, stdout: `${version}\n` });
  for (const command of ["", "serve ", "office ", "office import workers "]) {
    expect(await run(`${command}--help`)).toMatchObject({
      status: 0,
      stdout: expect.stringContaining("Example"),
    });
  }
});
