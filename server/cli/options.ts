import {
  ASSIGNMENT_STATUSES,
  ENTRY_STATUSES,
  LANGUAGES,
  ORDER_STATUSES,
  PRIVACY_STATUSES,
  REVIEW_STATUSES,
  ROLES,
} from "@shared/vocabulary";

export type OptionSpec = { flags: string; help: string; choices?: readonly string[]; required?: true };

const option = (flags: string, help: string, choices?: readonly string[]): OptionSpec => ({
  flags,
  help,
  choices,
});

export const required = (...options: OptionSpec[]) =>
  options.map((spec): OptionSpec => ({ ...spec, required: true }));

const day = (flag: string, help: string) => option(`${flag} <YYYY-MM-DD>`, help);
const status = (choices: readonly string[]) => option("--status <status>", "the status", choices);

/** An option is named as its field in the API, and the server alone checks its value. */
export const OPTIONS = {
  companyCode: option("--company-code <code>", "what users type to sign in: 2 to 20 letters and digits"),
  name: option("--name <text>", "the name"),
  defaultCurrency: option("--default-currency <code>", "DKK unless given"),
  timeZone: option("--time-zone <zone>", "Europe/Copenhagen unless given"),
  role: option("--role <role>", "the role", ROLES),
  username: option("--username <text>", "the name to sign in with"),
  fullName: option("--full-name <text>", "the person's name"),
  email: option("--email <address>", "also works for signing in"),
  phone: option("--phone <number>", "the phone number"),
  employeeNumber: option("--employee-number <text>", "the worker's number in payroll and imports"),
  language: option("--language <code>", "the language of pushes and SMS", LANGUAGES),
  customerCompanyId: option("--customer-company-id <id>", "the customer company"),
  title: option("--title <text>", "the work, as workers and customers see it"),
  site: option("--site <text>", "where the work is"),
  reference: option("--reference <text>", "what shift imports call the order"),
  startDate: day("--start-date", "the first day"),
  endDate: day("--end-date", "the last day"),
  orderId: option("--order-id <id>", "the order"),
  workerId: option("--worker-id <id>", "the worker"),
  endedOn: day("--ended-on", "the last day of an ended assignment; today unless given"),
  assignmentId: option("--assignment-id <id>", "the assignment"),
  startsAt: option("--starts-at <timestamp>", "such as 2027-01-11T07:00:00+01:00"),
  endsAt: option("--ends-at <timestamp>", "such as 2027-01-11T15:00:00+01:00"),
  from: day("--from", "the first day"),
  to: day("--to", "the last day"),
  month: option("--month <YYYY-MM>", "the month"),
  through: day("--through", "the last work date to pay"),
  periodStart: day("--period-start", "the first day paid"),
  periodEnd: day("--period-end", "the last day paid"),
  netAmount: option("--net-amount <amount>", "such as 18250.50"),
  currency: option("--currency <code>", "the agency's unless given"),
  reason: option("--reason <text>", "shown to the user"),
  dateOrder: option("--date-order <order>", "how to read a date such as 02-03-2027", ["dmy", "mdy"]),
  orderStatus: status(ORDER_STATUSES),
  assignmentStatus: status(ASSIGNMENT_STATUSES),
  entryStatus: status(ENTRY_STATUSES),
  expenseStatus: status(REVIEW_STATUSES),
  privacyStatus: status(PRIVACY_STATUSES),
};
