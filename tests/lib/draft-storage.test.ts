import { expect, test } from "vitest";
import STORED_0_2_0 from "../fixtures/drafts-0.2.0.json";
import STORED_V1 from "../fixtures/drafts-v1.json";
import { draftPhone } from "../support/draft-phone";

const failing = (wanted) => (operation) => {
  if (operation === wanted) throw new Error("The disk failed");
};

test("a draft stored by release 0.2.0 opens with what was refused", async () => {
  const { disk, restart } = await draftPhone();
  for (const [key, record] of Object.entries(STORED_0_2_0)) disk.set(key, JSON.stringify(record));
  const { drafts } = (
    await restart("https://hours.example.test 7d1c0a52-3f6e-4b89-a0d4-5e2f9c8b1a37")
  ).held();
  expect(drafts).toMatchObject([{ problem: "overlap", refused: [{ startTime: "22:00", breakMinutes: 30 }] }]);
});

test("drafts stored in the first format open", async () => {
  const { disk, restart } = await draftPhone();
  for (const [key, record] of Object.entries(STORED_V1)) disk.set(key, JSON.stringify(record));
  expect(
    (await restart("https://hours.example.test 7d1c0a52-3f6e-4b89-a0d4-5e2f9c8b1a37")).held(),
  ).toMatchObject({
    damagedKeys: [],
    drafts: [
      {
        seen: null,
        problem: "overlap",
        values: { startTime: "22:00", breakMinutes: 30, note: "Rengøring; kælder" },
      },
      {
        seen: "2026-01-06T15:04:05.678Z",
        values: { endTime: "15:30" },
        unacknowledged: { endTime: "15:00" },
      },
      { isDeleted: true, values: { workDate: "2026-01-07" } },
    ],
    losses: [{ values: { workDate: "2026-01-08" } }],
  });
});

test("drafts open for their own user and server alone", async () => {
  const { edit, restart } = await draftPhone();
  await (await restart("https://a.test freja")).save(edit());
  for (const scope of ["https://a.test anders", "https://b.test freja", "https://a.test fre"])
    expect((await restart(scope)).held().drafts).toEqual([]);
  expect((await restart("https://a.test freja")).held().drafts).toHaveLength(1);
});

test.each([
  ["cut short", (text) => text.slice(0, 40)],
  ["empty", () => ""],
  ["from a later release", (text) => text.replace('"version":1', '"version":2')],
  ["without a time", (text) => text.replace('"08:00"', "null")],
])("a record that is %s is reported and kept aside, and costs no other", async (_, damage) => {
  const { store, edit, disk, restart } = await draftPhone();
  await store.save(edit());
  const [[key, text]] = disk;
  await store.save(edit({ workDate: "2026-01-06" }));
  disk.set(key, damage(text));
  const reopened = await restart();
  expect(reopened.held()).toMatchObject({
    damagedKeys: [key],
    drafts: [{ values: { workDate: "2026-01-06" } }],
  });
  await reopened.dismissDamage();
  expect(disk.get(`damaged ${key}`)).toBe(damage(text));
  expect((await restart()).held().damagedKeys).toEqual([]);
});

test("a record that the disk cannot read costs no other", async () => {
  const { store, edit, onDisk, restart } = await draftPhone();
  await store.save(edit());
  await store.save(edit({ workDate: "2026-01-06" }));
  onDisk.mockImplementationOnce(failing("getItem")).mockImplementationOnce(failing("getItem"));
  const { drafts, damagedKeys } = (await restart()).held();
  expect([drafts.length, damagedKeys.length]).toEqual([1, 1]);
});

test("values that could not be read back are refused, not stored", async () => {
  const { store, edit, disk } = await draftPhone();
  await expect(store.save(edit({ startTime: "" }))).rejects.toMatchObject({ code: "invalid_input" });
  expect(disk.size).toBe(0);
});

test("a save that the disk refuses fails, shows nothing as saved, and blocks no later one", async () => {
  const { store, edit, onDisk } = await draftPhone();
  onDisk.mockImplementationOnce(failing("setItem"));
  await expect(store.save(edit())).rejects.toThrow("The disk failed");
  expect(store.held().drafts).toEqual([]);
  await store.save(edit());
  expect(store.held().drafts).toHaveLength(1);
});

test("a disk that fails after the server's reply doubles nothing", async () => {
  const { store, edit, onDisk, onServer, news } = await draftPhone();
  await store.save(edit());
  onDisk.mockImplementation(failing("removeItem"));
  await expect(store.sync()).rejects.toThrow("The disk failed");
  onDisk.mockReset();
  await store.sync();
  expect([(await onServer()).length, store.held().drafts, news]).toEqual([1, [], []]);
});

test("a crash while giving way to the server keeps the losing values, once", async () => {
  const { store, edit, worker, onDisk, restart } = await draftPhone();
  const form = edit({ note: "This phone" });
  await store.save(form);
  await worker.saveEntry(form.id, { ...form.values, note: "The other phone" });
  onDisk.mockImplementation(failing("removeItem"));
  await expect(store.sync()).rejects.toThrow("The disk failed");
  onDisk.mockReset();
  await (await restart()).sync();
  expect((await restart()).held()).toMatchObject({ drafts: [], losses: [{ values: form.values }] });
});
