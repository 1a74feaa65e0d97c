import { createHash } from "node:crypto";
import { createPlacement, PASSWORD } from "./agency";
import { addSettledWorker, carryOut, turnOnAuthenticator } from "./privacy";
import { addShift, shiftTimes } from "./pushes";

const READINGS = {
  worker: [
    "/hours?month=2026-01",
    "/expenses",
    "/payslips",
    "/cv-entries",
    "/documents",
    "/assignments",
    "/shifts",
    "/notification-prefs",
    "/privacy-requests",
  ],
  customer: ["/orders", "/hours?status=pending", "/hours?status=rejected", "/inbox"],
  office: ["/office/users", "/office/hours", "/office/payroll-runs"],
};

export async function read(client, path) {
  const { status, body, bytes } = await client.get(path);
  if (status !== 200) throw new Error(`${path}: ${status} ${bytes}`);
  return body ?? { sha256: createHash("sha256").update(bytes).digest("hex") };
}

/** Fills an agency with one of everything, and gives its credentials and what the API then answers. */
export async function saveAgency(origin) {
  const placement = await createPlacement(origin);
  const { agency, office, customer } = placement;
  const { worker, assignment, entry, expense, payslip, run } = await addSettledWorker(placement, "saved");
  await worker.submit(assignment, { workDate: "2026-01-07", startTime: "22:00", endTime: "06:00" });
  await addShift(office, assignment, shiftTimes(24));
  await carryOut(office, placement.worker, "deletion");
  const authenticator = await turnOnAuthenticator(worker);
  const files = [expense.receiptUrl, payslip.pdfUrl, (await carryOut(office, worker, "export")).resultUrl];

  const replies = [];
  for (const [who, client, more] of [
    ["worker", worker, [...files, `/hours/${entry.id}/history`]],
    ["customer", customer, []],
    ["office", office, [`/office/payroll-runs/${run.id}/csv`]],
  ])
    for (const path of [...READINGS[who], ...more])
      replies.push({ who, path, reply: await read(client, path) });
  return {
    savedAt: new Date().toISOString(),
    signIn: { companyCode: agency.companyCode, username: worker.username, password: PASSWORD },
    authenticator,
    officeKey: agency.officeKey,
    refreshTokens: { worker: worker.refreshToken, customer: customer.refreshToken },
    assignmentId: assignment.id,
    replies,
  };
}
