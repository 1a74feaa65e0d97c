import { afterAll, beforeAll, expect, test } from "vitest";
import { GROUPS } from "@/server/cli/commands";
import { ROUTES } from "@/server/routes";
import { httpClient } from "../../support/http";
import { startTestServer } from "../../support/test-server";

let server, paths;
beforeAll(async () => {
  server = await startTestServer();
  ({ paths } = await httpClient(server.url).must.get("/openapi.json"));
});
afterAll(() => server.stop());

const nameOf = ({ method, path }) => `${method.toUpperCase()} ${path}`;

test("the document has every route, with its callers, input and answer", () => {
  const operations = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => nameOf({ method, path: path.replace(/\{(\w+)\}/g, ":$1") })),
  );
  expect(operations.sort()).toEqual(ROUTES.map(nameOf).sort());

  const save = paths["/hours/{id}"].put;
  expect(save).toMatchObject({ security: [{ accessToken: [] }], parameters: [{ name: "id", in: "path" }] });
  expect(save.requestBody.content["application/json"].schema).toMatchObject({
    properties: { workDate: { format: "date" } },
    required: ["assignmentId", "workDate", "startTime", "endTime", "breakMinutes"],
  });
  expect(save.responses[200].content["application/json"].schema.properties.hours).toEqual({ type: "number" });
  expect(paths["/auth/login"].post.security).toEqual([]);
  expect(Object.keys(paths["/office/imports/shifts"].post.requestBody.content)).toEqual(["text/csv"]);
});

test("the command line has every office route, and each option is one of the route's fields", () => {
  const actions = Object.values(GROUPS).flatMap((group) => Object.values(group.actions));
  const named = (action) => action.route.replace(" /", " /office/");
  const officeRoutes = ROUTES.filter((route) => route.path.startsWith("/office/"));
  expect([...new Set(actions.map(named))].sort()).toEqual(officeRoutes.map(nameOf).sort());

  for (const action of actions) {
    const [method, path] = named(action).split(" ");
    const {
      parameters = [],
      requestBody,
      responses,
    } = paths[path.replace(/:(\w+)/, "{$1}")][method.toLowerCase()];
    const { properties = {}, required = [] } = Object.values(requestBody?.content ?? {})[0]?.schema ?? {};
    const options = (action.options ?? []).map((option) => ({
      ...option,
      field: option.flags
        .split(" ")[0]
        .slice(2)
        .replace(/-(\w)/g, (_, letter) => letter.toUpperCase()),
    }));
    const fields = [...Object.keys(properties), ...parameters.map(({ name }) => name)];
    expect(fields, action.route).toEqual(expect.arrayContaining(options.map(({ field }) => field)));
    expect(
      options.flatMap((option) => (option.required ? option.field : [])),
      action.route,
    ).toEqual(expect.arrayContaining(required.filter((field) => field !== "file")));
    if (!action.kind?.columns) continue;
    const record = responses[200].content["application/json"].schema.properties.items.items;
    expect(Object.keys(record.properties)).toEqual(expect.arrayContaining(action.kind.columns.split(" ")));
  }
});
