import { seen } from "./agency";

export const approve = (customer, entry) => customer.post(`/hours/${entry.id}/approve`, seen(entry));

export const reject = (customer, entry, reason = "Wrong site") =>
  customer.post(`/hours/${entry.id}/reject`, { ...seen(entry), reason });

export const submit = (worker, entry) => worker.post(`/hours/${entry.id}/submit`, seen(entry));

export const edit = (worker, entry, values) => worker.put(`/hours/${entry.id}`, { ...entry, ...values });

export const historyOf = async (user, entry) => (await user.must.get(`/hours/${entry.id}/history`)).items;

export const actionsOf = async (user, entry) => (await historyOf(user, entry)).map((event) => event.action);

export const january = (day) => ({ workDate: `2026-01-${String(day).padStart(2, "0")}` });
