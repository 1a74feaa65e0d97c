import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "vitest";
import { TEXTS } from "@/lib/i18n/texts";

const pairs = Object.entries(TEXTS);
const keysWhere = (isWrong) => pairs.filter(([key, pair]) => isWrong(pair, key)).map(([key]) => key);
const placeholders = (text) => String((text.match(/{{\w+}}/g) ?? []).sort());

const sources = ["app", "components", "hooks", "lib"]
  .flatMap((folder) => readdirSync(folder, { recursive: true }).map((name) => join(folder, name)))
  .filter((path) => /\.tsx?$/.test(path) && !path.startsWith(join("lib", "i18n", "texts")))
  .map((path) => readFileSync(path, "utf8"))
  .join();

test("every text has both languages, with the same placeholders", () => {
  expect(
    keysWhere(([en, da]) => !en?.trim() || !da?.trim() || placeholders(en) !== placeholders(da)),
  ).toEqual([]);
});

test("only what Danish spells as English does is the same in both", () => {
  const same = keysWhere(([en, da]) => en === da).map((key) => TEXTS[key][0]);
  expect(same.sort()).toEqual(["CV", "ID", "SMS", "Start", "Status", "Type"]);
});

test("a text that counts has both its forms", () => {
  const forms = (key) => ["one", "other"].map((form) => key.replace(/_(one|other)$/, `_${form}`));
  expect(keysWhere((_pair, key) => forms(key).some((form) => !(form in TEXTS)))).toEqual([]);
});

test("every text is used", () => {
  const built = [...sources.matchAll(/`(\w+\.[\w.]*)\$\{[^}]+\}(\w*)`/g)].map(
    ([, start, end]) => new RegExp(`^${start}\\w+${end}$`),
  );
  const isUsed = (key) => sources.includes(`"${key}"`) || built.some((pattern) => pattern.test(key));
  expect(keysWhere((_pair, key) => !isUsed(key.replace(/_(one|other)$/, "")))).toEqual([]);
});
