import { afterAll, beforeAll, expect, test } from "vitest";
import { readClockTime, readDate } from "@/server/services/imports/dates";
import { LIMITS } from "@shared/limits";
import { daysAfter } from "@shared/rules/wall-clock";
import { createPlanningAgency, csvOf, importCsv, problemsOf, SAVED_FORMS } from "../../support/imports";
import { startTestServer } from "../../support/test-server";

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

const HEADER = "employeeNumber,order,date,start,end,site";

async function planning(fields) {
  const agency = await createPlanningAgency(server.url, fields);
  const send = (lines, options) => importCsv(agency.office, "shifts", [HEADER, ...lines].join("\n"), options);
  return { ...agency, send };
}

test("a Danish plan, however it is saved, gives the same shifts as its clean twin", async () => {
  const { office, send, shifts, workers } = await planning();
  await send(["0071,KØL-3,2026-03-02,07:00,15:00,Ålborg", "0072,KØL-3,2026-03-28,22:00,06:00,"]);
  const clean = await shifts();
  expect(clean).toMatchObject([
    {
      workerId: workers[0].id,
      startsAt: "2026-03-02T06:00:00.000Z",
      endsAt: "2026-03-02T14:00:00.000Z",
      site: "Ålborg",
    },
    {
      workerId: workers[1].id,
      startsAt: "2026-03-28T21:00:00.000Z",
      endsAt: "2026-03-29T04:00:00.000Z",
      site: "Hal 1",
    },
  ]);
  const danish = [
    ["Medarbejdernummer", "Ordre", "Dato", "Start", "Slut", "Sted"],
    ["0071", "køl-3", "2.3.2026", "7.00", "15", "Ålborg"],
    ["0072", "KØL-3", "28-03-2026", "22:00:00", "0600", ""],
  ];
  for (const [name, save] of SAVED_FORMS) {
    const { body } = await importCsv(office, "shifts", save(danish));
    expect(body, name).toEqual({ created: 0, changed: 0, removed: 0, unchanged: 2, ignoredColumns: [] });
  }
  expect(await shifts()).toEqual(clean);
});

test("times are in the agency's zone", async () => {
  const { send, shifts } = await planning({ timeZone: "Atlantic/Faroe" });
  await send(["0071,KØL-3,2026-07-01,07:00,15:00,"]);
  expect(await shifts()).toMatchObject([{ startsAt: "2026-07-01T06:00:00.000Z", startTime: "07:00" }]);
});

test("a file replaces the shifts of the worker, order and date that it names, and no others", async () => {
  const { send, shifts } = await planning();
  await send([
    "0071,KØL-3,2026-03-02,06:00,10:00,",
    "0071,KØL-3,2026-03-02,14:00,18:00,",
    "0071,KØL-3,2026-03-03,07:00,15:00,",
    "0071,KØL-3,2026-03-04,07:00,15:00,",
    "0072,KØL-3,2026-03-02,07:00,15:00,",
  ]);
  const [, colleague, afternoon, moved, unnamed] = await shifts();
  const { body } = await send([
    "0071,KØL-3,2026-03-02,14:00,18:00,",
    "0071,KØL-3,2026-03-03,08:00,12:00,",
    "0071,KØL-3,2026-03-03,16:00,20:00,",
  ]);
  expect(body).toMatchObject({ created: 1, changed: 1, removed: 1, unchanged: 1 });
  expect(await shifts()).toMatchObject([
    colleague,
    afternoon,
    { id: moved.id, startTime: "08:00", endTime: "12:00" },
    { workDate: "2026-03-03", startTime: "16:00" },
    unnamed,
  ]);
});

test("a worker who is put on an order again gets each shift on the assignment that covers it", async () => {
  const { office, company, workers, assignments, send, shifts } = await planning();
  await office.must.patch(`/office/assignments/${assignments[0].id}`, {
    status: "ended",
    endedOn: "2026-03-02",
  });
  const renewed = await company.assign(workers[0]);
  await send(["0071,KØL-3,2026-03-02,07:00,15:00,", "0071,KØL-3,2026-03-03,07:00,15:00,"]);
  expect((await shifts()).map((shift) => shift.assignmentId)).toEqual([assignments[0].id, renewed.id]);
});

test("every bad row is named with its cause, and nothing is imported", async () => {
  const { office, assignments, send, shifts } = await planning();
  await office.must.patch(`/office/assignments/${assignments[1].id}`, { status: "candidate" });
  const cases = [
    ["0073,KØL-3,2026-03-02,07:00,15:00,", "order", "has no assignment"],
    ["0072,KØL-3,2026-03-02,07:00,15:00,", "order", "not active"],
    ["71,KØL-3,2026-03-03,07:00,15:00,", "employeeNumber", "leading zeros"],
    ["0099,KØL-3,2026-03-03,07:00,15:00,", "employeeNumber", "No worker"],
    ["0071,FRYS-1,2026-03-03,07:00,15:00,", "order", "No order"],
    ["0071,KØL-3,2026-02-30,07:00,15:00,", "date", "not a date"],
    ["0071,KØL-3,46083,07:00,15:00,", "date", "Format the column as dates"],
    ["0071,KØL-3,2019-12-31,07:00,15:00,", "date", "outside"],
    ["0071,KØL-3,2026-03-03,0775,15:00,", "start", "not a time"],
    ["0071,KØL-3,2026-03-03,07:00", "end", "empty"],
    ["0071,KØL-3,2026-03-03,07:00,07:00,", "end", "more than 0"],
    [`0071,KØL-3,2026-03-03,07:00,15:00,${"x".repeat(201)}`, "site", "At most 200"],
    ["0071,KØL-3,2026-03-02,07:00,16:00,", "start", "Repeats line 2"],
  ];
  const reply = await send(["0071,KØL-3,2026-03-02,07:00,15:00,", ...cases.map(([line]) => line)]);
  expect(reply.body.error.rows).toEqual(
    cases.map(([, field, cause], at) => ({ line: at + 3, field, message: expect.stringContaining(cause) })),
  );
  expect(await shifts()).toEqual([]);
});

test.each([
  [["02/03/2026", "13/03/2026"], "", ["2026-03-02", "2026-03-13"]],
  [["02/03/2026", "03/13/2026"], "", ["2026-02-03", "2026-03-13"]],
  [["03.03.2026"], "", ["2026-03-03"]],
  [["02-03-2026"], "?dateOrder=dmy", ["2026-03-02"]],
  [["2/3/26"], "?dateOrder=mdy", ["2026-02-03"]],
])("the dates %j%s are %j", async (dates, query, expected) => {
  const { send, shifts } = await planning();
  await send(
    dates.map((date) => `0071,KØL-3,${date},7,15,`),
    { query },
  );
  expect((await shifts()).map((shift) => shift.workDate)).toEqual(expected);
});

test.each([
  [["2026-03-13", "02-03-2026"], "could have the day or the month first"],
  [["13/03/2026", "03/14/2026"], "has the month first, and line 2 the day"],
  [["2026-03-13", "26-03-14"], "has a two-digit year"],
])("the dates %j are refused with the fix", async (dates, cause) => {
  const reply = await (await planning()).send(dates.map((date) => `0071,KØL-3,${date},7,15,`));
  expect(problemsOf(reply)).toEqual([[3, "date"]]);
  expect(reply.body.error.message).toMatch(new RegExp(`"${dates[1]}" ${cause}.*--date-order dmy`));
});

test("a spreadsheet's spellings of times and dates are read, and doubtful ones are not", () => {
  const times = {
    "7:00:00": "07:00",
    "3:05 PM": "15:05",
    "12:00:00 am": "00:00",
    "24.00": "00:00",
    730: "07:30",
  };
  expect(Object.keys(times).map(readClockTime)).toEqual(Object.values(times));
  expect(["7,50", "7.5", "07:00:30", "13:00 PM", "0.2916", "25"].filter(readClockTime)).toEqual([]);
  const dates = ["2026/3/2", "2026-03-02 00:00:00", "02-03-2026 00:00", "2-Mar-2026", "2. marts 2026"];
  expect(dates.map((date) => readDate(date, "dmy"))).toEqual(dates.map(() => "2026-03-02"));
  expect(
    ["2 foo 2026", "2026-03-02 22:00", "2.3", "0000-01-01"].filter((date) => readDate(date, "dmy")),
  ).toEqual([]);
});

test("a long plan is stored whole, and two imports of it at once double nothing", async () => {
  const { send, id } = await planning();
  const lines = Array.from({ length: 1500 }, (_, day) => `0071,KØL-3,${daysAfter("2021-01-01", day)},7,15,`);
  const replies = await Promise.all([send(lines), send(lines)]);
  expect(replies.map(({ body }) => [body.created, body.unchanged]).sort()).toEqual([
    [0, 1500],
    [1500, 0],
  ]);
  expect(await server.sql("select count(*)::int from shifts where agency_id = $1", [id])).toEqual([
    { count: 1500 },
  ]);
});

test("a day whose rows lie far apart in a long file is replaced as one", async () => {
  const { send } = await planning();
  const days = (times) =>
    Array.from({ length: 600 }, (_, day) => `0071,KØL-3,${daysAfter("2021-01-01", day)},${times},`);
  const counts = async (lines) => {
    const { created, changed, removed, unchanged } = (await send(lines)).body;
    return [created, changed, removed, unchanged];
  };
  expect(await counts([...days("6,8"), ...days("10,12"), ...days("14,16")])).toEqual([1800, 0, 0, 0]);
  expect(await counts([...days("11,12"), ...days("6,8")])).toEqual([0, 600, 600, 600]);
});

test("a refusal of a long file names every row", async () => {
  const { send } = await planning();
  const reply = await send(Array(1001).fill("0071,KØL-9,2026-01-05,7,15,"));
  expect(reply).toMatchObject({ status: 422, code: "import_failed" });
  expect(problemsOf(reply)).toEqual(Array.from({ length: 1001 }, (_, at) => [at + 2, "order"]));
});

test("a file with more rows than the limit is refused", async () => {
  const { office } = await planning();
  const content = csvOf([HEADER.split(",")]) + "1,,,,,\n".repeat(LIMITS.importedShifts + 1);
  expect(await importCsv(office, "shifts", content)).toMatchObject({ status: 413, code: "too_large" });
});
