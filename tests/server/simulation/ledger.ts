import assert from "node:assert/strict";

const ENTRIES = `
  select id, status, note, reviewed_by, updated_at::text,
    concat_ws(' ', work_date, left(start_time::text, 5), left(end_time::text, 5), break_minutes, note) as line
  from time_entries`;

const OVERLAPS = `
  with spans as (
    select id, tsrange(work_date + start_time, work_date + end_time + (end_time < start_time)::int * interval '1 day') span
    from time_entries where status <> 'deleted')
  select a.id from spans a join spans b on a.id < b.id and a.span && b.span`;

const MAY_FOLLOW = {
  none: ["created"],
  draft: ["edited", "submitted", "deleted"],
  pending: ["approved", "rejected"],
  rejected: ["edited", "submitted"],
  approved: [],
  deleted: [],
};
const LEADS_TO = { created: "draft", submitted: "pending" };

/**
 * What the people did and saw, held against the database. It uses none of the product's rules.
 * Each edit is known by its note.
 */
export function createLedger(sql) {
  const typedOver = new Map();
  const owed = new Map();
  const [typedOn, thrownAway] = [new Map(), new Set()];
  const [told, arrived, deletedNotes, approvals] = [new Set(), new Map(), new Set(), new Set()];
  const [standing, approved] = [new Map(), new Map()];
  const actions = {};
  let lastEventId = 0;

  const descends = (note, from) =>
    note === from || (typedOver.has(note) && descends(typedOver.get(note), from));

  function follow({ entry_id: id, action, note }) {
    const before = standing.get(id) ?? { status: "none" };
    assert(MAY_FOLLOW[before.status].includes(action), `${id} was ${action} while ${before.status}`);
    if (action === "created" || action === "edited") {
      assert(!arrived.has(note), `"${note}" was stored twice`);
      arrived.set(note, id);
    }
    if (action === "edited")
      assert(descends(note, before.note), `"${note}" replaced "${before.note}" unseen`);
    if (action === "deleted")
      assert(
        [...deletedNotes].some((deleted) => descends(deleted, before.note)),
        `"${before.note}" was deleted unseen`,
      );
    const status = action === "edited" ? before.status : (LEADS_TO[action] ?? action);
    standing.set(id, { status, note: note ?? before.note });
    actions[action] = (actions[action] ?? 0) + 1;
  }

  function checkApproved(row) {
    if (approved.has(row.id)) return assert.deepEqual(row, approved.get(row.id), "An approved entry changed");
    if (row.status !== "approved") return;
    assert(approvals.has(`${row.reviewed_by} ${row.id} ${row.line}`), `"${row.line}" was approved unseen`);
    approved.set(row.id, row);
  }

  function checkNothingVanished(phones) {
    const held = phones.flatMap((phone) => [...phone.held().drafts, ...phone.held().losses]);
    const onPhones = new Set(held.map(({ values }) => values.note));
    for (const note of owed.values())
      assert(arrived.has(note) || onPhones.has(note) || told.has(note), `"${note}" vanished`);
  }

  return {
    actions,
    typed(phone, { id, note: before }) {
      const note = `edit ${typedOver.size + 1}`;
      typedOver.set(note, before);
      typedOn.set(note, `${phone} ${id}`);
      owed.set(`${phone} ${id}`, note);
      return note;
    },
    deleted(phone, { id, note }) {
      owed.delete(`${phone} ${id}`);
      deletedNotes.add(note);
      for (const [own, place] of typedOn) if (place === `${phone} ${id}`) thrownAway.add(own);
    },
    /** Drafts that hold what a phone typed before it deleted them. There are none once all has arrived. */
    revived: () =>
      [...standing.values()].filter(({ status, note }) => status === "draft" && thrownAway.has(note)),
    told: (note) => told.add(note),
    approves: (reviewer, { id, workDate, startTime, endTime, breakMinutes, note }) =>
      approvals.add([reviewer, id, workDate, startTime, endTime, breakMinutes, note].join(" ")),

    async check(phones, isThorough) {
      const events = await sql(
        `select id, entry_id, action, "values" ->> 'note' as note from entry_events where id > $1 order by id`,
        [lastEventId],
      );
      events.forEach(follow);
      lastEventId = events.at(-1)?.id ?? lastEventId;
      checkNothingVanished(phones);
      if (!isThorough) return;
      const rows = await sql(ENTRIES);
      assert.equal(rows.length, standing.size, "The entries and their history differ in number");
      for (const row of rows) {
        checkApproved(row);
        assert.equal(row.status, standing.get(row.id).status);
        if (row.status !== "deleted") assert.equal(row.note, standing.get(row.id).note);
      }
      assert.deepEqual(await sql(OVERLAPS), [], "Hours were doubled");
    },
  };
}
