import fc from "fast-check";
import { pdf } from "./worker-files";

const cursorOf = (parts) => Buffer.from(JSON.stringify(parts)).toString("base64url");
const NO_ID = "00000000-0000-0000-0000-000000000000";

const WRONG_ANYWHERE = [
  undefined,
  null,
  true,
  0,
  -1,
  1e308,
  "",
  [],
  [null],
  {},
  { length: 1e9 },
  [[[[]]]],
  "x".repeat(3000),
];
const TEXTS = [
  " ",
  "\0",
  "a\0b",
  "\ud800",
  "\r\nX: y",
  "'; --",
  "%_\\",
  "$1",
  "../..",
  "__proto__",
  "=2+3",
  "İßǆ",
  "😀".repeat(100),
  "\ufdfa".repeat(200),
  "NaN",
  "1e9",
];
const NUMBERS = [0.001, 0.5, -0.01, 241, 32_768, 2 ** 31, 2 ** 53, 1e21, 99_999_999.99, 100_000];
const DAYS = [
  "0000-01-01",
  "1900-01-01",
  "1979-12-31",
  "2024-02-29",
  "2026-02-30",
  "2026-03-29",
  "2026-10-25",
  "2099-12-31",
  "9999-12-31",
];
const CLOCKS = ["00:00", "02:30", "23:59", "24:00", "7:5"];
const MOMENTS = DAYS.flatMap((day) =>
  ["00:00:00+14:00", "23:59:59.999999-23:59", "23:59:60Z", "12:00:00Z"].map((at) => `${day}T${at}`),
);
const CURSORS = [
  [],
  {},
  ["\0", NO_ID],
  ["a", NO_ID],
  [2 ** 53],
  [-1],
  [DAYS[0], NO_ID],
  [DAYS[3], NO_ID],
  [MOMENTS[15], NO_ID],
  [NO_ID],
  [NO_ID, DAYS[3], "24:00"],
  [DAYS[3], MOMENTS[15], NO_ID],
  ["a", NO_ID, DAYS[3], NO_ID],
].map(cursorOf);
const FILES = [
  Buffer.alloc(0),
  Buffer.from("ffd8ffe000", "hex"),
  Buffer.from("89504e470d0a1a0a0000000d49484452", "hex"),
  Buffer.from("PK\x03\x04"),
  pdf("Other"),
];
const RAW_BODIES = [
  "",
  "{",
  "null",
  "[]",
  '"text"',
  '{"__proto__":{"id":1}}',
  "[".repeat(50_000),
  "\xff\xfe\0",
];
const HEADERS = [
  ...[
    "",
    ";",
    "text/plain",
    "application/json; charset=utf-7",
    "text/csv; charset=klingon",
    "multipart/form-data",
    "multipart/form-data; boundary=x",
  ].map((type) => ({ "content-type": type })),
  { "content-encoding": "gzip" },
  { accept: "application/x-ndjson;q=," },
  { range: "bytes=9-1" },
  { authorization: "Bearer a.b.c" },
];

export function seededChoices(seed) {
  const [numbers] = fc.sample(fc.infiniteStream(fc.noBias(fc.nat())), { seed, numRuns: 1 });
  return (options) => options[numbers.next().value % options.length];
}

/** What the schema allows, going by the record that the request is about and then by what the agency holds. */
function fitting(name, schema, known, pick) {
  if (schema.properties)
    return Object.fromEntries(
      Object.entries(schema.properties).map(([key, part]) => [key, fitting(key, part, known, pick)]),
    );
  if (schema.items) return [0, 1].map(() => fitting(name, schema.items, known, pick));
  if (schema.enum) return pick([...schema.enum, ...schema.enum.filter((option) => option === known[name])]);
  return schema.type === "boolean" ? pick([true, false]) : known[name];
}

/** Mostly a value of the right kind at or past its limits, since those get furthest. */
function spoiled(name, schema, value, ids, pick) {
  const example = String(value);
  const kinds = [
    [name === "cursor", CURSORS],
    [schema.format === "binary", FILES],
    [schema.format === "uuid" || /Id$/.test(name), [...ids, NO_ID, example.toUpperCase()]],
    [/Url$/.test(name), ids.map((id) => `/api/media/${id}`)],
    [schema.format === "date-time", MOMENTS],
    [schema.format === "date" || /(Date|On)$/.test(name), DAYS],
    [name === "month", DAYS.map((day) => day.slice(0, 7))],
    [/Time$/.test(name), CLOCKS],
    [/number|integer/.test(schema.type) || /amount/i.test(name), NUMBERS],
    [true, [...TEXTS, "æ".repeat(Math.min(schema.maxLength ?? 50, 3000))]],
  ];
  const [, edges] = kinds.find(([fits]) => fits);
  return pick(pick([edges, edges, edges, WRONG_ANYWHERE, TEXTS]));
}

function* fieldsIn(holder, schema) {
  const parts = schema.items ? [[0, schema.items]] : Object.entries(schema.properties ?? {});
  for (const [name, part] of parts) {
    yield { holder, name, schema: part };
    if (holder[name]) yield* fieldsIn(holder[name], part);
  }
}

const asText = (value) => (typeof value === "object" ? JSON.stringify(value) : String(value)).toWellFormed();
const given = (values) => Object.entries(values).filter(([, value]) => value !== undefined);

const ENCODERS = {
  "application/json": (body) => body,
  "text/csv": (row) => Buffer.from(`${Object.keys(row).join()}\n${Object.values(row).map(asText).join()}\n`),
  "multipart/form-data"(fields) {
    const form = new FormData();
    for (const [name, value] of given(fields))
      form.append(name, Buffer.isBuffer(value) ? new Blob([value]) : asText(value));
    return form;
  },
};

/** A request that fits an operation of the OpenAPI document, with one thing spoiled. */
export function badRequest({ path, parameters = [], requestBody }, { known, ids, csvColumns }, pick) {
  const schemaOf = (entries) => ({ properties: Object.fromEntries(entries) });
  const parametersIn = (place) =>
    schemaOf(parameters.filter((each) => each.in === place).map(({ name, schema }) => [name, schema]));
  const [type, content] = Object.entries(requestBody?.content ?? {})[0] ?? [];
  const body =
    type === "text/csv" ? schemaOf(csvColumns.map((column) => [column, {}])) : (content?.schema ?? {});
  const schemas = { params: parametersIn("path"), query: parametersIn("query"), body };
  const request = fitting("request", { properties: schemas }, known, pick);

  const fields = Object.entries(schemas).flatMap(([place, schema]) => [...fieldsIn(request[place], schema)]);
  const spoilers = [
    ...fields.flatMap(({ holder, name, schema }) =>
      Array(3).fill(() => (holder[name] = spoiled(name, schema, holder[name], ids, pick))),
    ),
    () => (request.headers = pick(HEADERS)),
    () => (request.query[pick(["limit[]", "__proto__", "cursor"])] = pick(TEXTS)),
    ...(type ? [() => (request.raw = Buffer.from(pick(RAW_BODIES), "latin1"))] : []),
  ];
  pick(spoilers)();

  const address = path.replace(/{(\w+)}/g, (_, name) => encodeURIComponent(asText(request.params[name])));
  const query = new URLSearchParams(given(request.query).map(([name, value]) => [name, asText(value)]));
  return {
    address: `${address}?${query}`,
    body: request.raw ?? (type && ENCODERS[type](request.body)),
    headers: { ...(type && !type.startsWith("multipart") && { "content-type": type }), ...request.headers },
  };
}
