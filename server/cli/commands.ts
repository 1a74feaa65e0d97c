import { OPTIONS as o, required, type OptionSpec } from "./options";

export type Action = {
  help: string;
  /** The method and the path under /api/office. Each ":name" in the path is an argument. */
  route: `${"GET" | "POST" | "PATCH" | "DELETE"} /${string}`;
  options?: OptionSpec[];
  /** Other than a record in and a record out. A list names the columns of its table. */
  kind?: "import" | "upload" | "download" | { columns: string };
  /** Fields that the action itself sets. */
  sets?: Record<string, boolean>;
};

export type Group = { help: string; key?: "OPERATOR_KEY"; example: string; actions: Record<string, Action> };

const list = (path: string, columns: string, ...options: OptionSpec[]): Action => ({
  help: "list them",
  route: `GET /${path}`,
  kind: { columns },
  options,
});

const change = (path: string, ...options: OptionSpec[]): Action => ({
  help: 'change what is given; "" clears an optional field',
  route: `PATCH /${path}/:id`,
  options,
});

const userNames = [o.role, o.username, o.fullName];
const userDetails = [o.email, o.phone, o.employeeNumber, o.customerCompanyId, o.language];
const orderBasics = [o.title, o.site, o.startDate];
const orderDetails = [o.endDate, o.reference, o.orderStatus];

export const GROUPS: Record<string, Group> = {
  agencies: {
    help: "agencies on this server (takes OPERATOR_KEY)",
    key: "OPERATOR_KEY",
    example: 'create --company-code NORD --name "Nord Vikar"',
    actions: {
      create: {
        help: "create an agency, and show its office key once",
        route: "POST /agencies",
        options: [...required(o.companyCode, o.name), o.defaultCurrency, o.timeZone],
      },
      "replace-key": { help: "replace a lost office key", route: "POST /agencies/:companyCode/key" },
    },
  },
  key: {
    help: "the agency's office key",
    example: "rotate",
    actions: { rotate: { help: "get a new key; the old one stops working at once", route: "POST /key" } },
  },
  companies: {
    help: "customer companies",
    example: 'create --name "Køge Lager"',
    actions: {
      list: list("companies", "id name"),
      create: { help: "create a company", route: "POST /companies", options: required(o.name) },
      rename: { help: "rename a company", route: "PATCH /companies/:id", options: required(o.name) },
    },
  },
  users: {
    help: "workers and customer contacts",
    example: 'create --role worker --username anna --full-name "Anna Holm" --employee-number 0041',
    actions: {
      list: list("users", "id role employeeNumber username fullName email active", o.role, o.username),
      create: {
        help: "create a user, and show the first password once",
        route: "POST /users",
        options: [...required(...userNames), ...userDetails],
      },
      change: change("users", ...userNames, ...userDetails),
      deactivate: {
        help: "shut a user out, and count hours left unsent",
        route: "PATCH /users/:id",
        sets: { active: false },
      },
      reactivate: { help: "let a user sign in again", route: "PATCH /users/:id", sets: { active: true } },
      "reset-password": { help: "issue a new first password", route: "POST /users/:id/reset-password" },
      "reset-two-factor": { help: "turn two-factor off", route: "POST /users/:id/reset-two-factor" },
    },
  },
  orders: {
    help: "customers' orders",
    example: "create --customer-company-id ID --title Pakning --site Køge --start-date 2027-01-04",
    actions: {
      list: list("orders", "id reference title site startDate endDate status workerCount"),
      create: {
        help: "create an order",
        route: "POST /orders",
        options: [...required(o.customerCompanyId, ...orderBasics), ...orderDetails],
      },
      change: change("orders", ...orderBasics, ...orderDetails),
    },
  },
  assignments: {
    help: "who works on which order",
    example: "create --order-id ID --worker-id ID --status active",
    actions: {
      list: list("assignments", "id workerName companyName orderTitle status endedOn", o.orderId, o.workerId),
      create: {
        help: "put a worker, or a candidate, on an order",
        route: "POST /assignments",
        options: [...required(o.orderId, o.workerId, o.assignmentStatus), o.endedOn],
      },
      change: change("assignments", ...required(o.assignmentStatus), o.endedOn),
    },
  },
  shifts: {
    help: "planned shifts",
    example: "list --from 2027-01-11 --to 2027-01-17",
    actions: {
      list: list("shifts", "id workDate startTime endTime workerName orderTitle site", o.from, o.to),
      create: {
        help: "plan a shift",
        route: "POST /shifts",
        options: [...required(o.assignmentId, o.startsAt, o.endsAt), o.site],
      },
      change: change("shifts", o.startsAt, o.endsAt, o.site),
      cancel: { help: "cancel a shift", route: "DELETE /shifts/:id" },
    },
  },
  import: {
    help: "workers and shifts from CSV files, all or nothing",
    example: "workers vikarer.csv --encoding windows-1252",
    actions: {
      workers: {
        help: "add new workers; columns: employeeNumber, username, fullName, [email], [phone]",
        route: "POST /imports/workers",
        kind: "import",
      },
      shifts: {
        help: "replace the days named; columns: employeeNumber, order, date, start, end, [site]",
        route: "POST /imports/shifts",
        kind: "import",
        options: [o.dateOrder],
      },
    },
  },
  hours: {
    help: "time entries",
    example: "list --month 2027-01 --status pending",
    actions: {
      list: list(
        "hours",
        "employeeNumber workerName workDate startTime endTime breakMinutes hours status note",
        o.month,
        o.entryStatus,
        o.workerId,
      ),
    },
  },
  expenses: {
    help: "expenses and their receipts",
    example: "list --status approved",
    actions: {
      list: list(
        "expenses",
        "workerName expenseDate amount currency category status receiptUrl",
        o.expenseStatus,
      ),
    },
  },
  media: {
    help: "receipts and payslip files",
    example: "download ID --output receipt.jpg",
    actions: {
      download: {
        help: "fetch the file whose URL ends in this id",
        route: "GET /media/:id",
        kind: "download",
      },
    },
  },
  "payroll-runs": {
    help: "approved hours, each paid once",
    example: "create --through 2027-01-31",
    actions: {
      list: list("payroll-runs", "id through createdAt entries hours"),
      create: {
        help: "take every approved entry that no earlier run took",
        route: "POST /payroll-runs",
        options: required(o.through),
      },
      show: { help: "show a run's report", route: "GET /payroll-runs/:id" },
      download: { help: "fetch a run's CSV file", route: "GET /payroll-runs/:id/csv", kind: "download" },
    },
  },
  payslips: {
    help: "workers' payslips",
    example:
      "upload jan.pdf --worker-id ID --period-start 2027-01-01 --period-end 2027-01-31 --net-amount 18250.50",
    actions: {
      list: list("payslips", "id workerId periodStart periodEnd netAmount currency pdfUrl", o.workerId),
      upload: {
        help: "upload a PDF",
        route: "POST /payslips",
        kind: "upload",
        options: [...required(o.workerId, o.periodStart, o.periodEnd, o.netAmount), o.currency],
      },
      withdraw: { help: "remove a payslip", route: "DELETE /payslips/:id" },
    },
  },
  "privacy-requests": {
    help: "users' requests for export or deletion",
    example: "list --status requested",
    actions: {
      list: list("privacy-requests", "id userId kind status createdAt", o.privacyStatus),
      complete: {
        help: "make the export, or delete the user for good",
        route: "POST /privacy-requests/:id/complete",
      },
      refuse: {
        help: "refuse a request",
        route: "POST /privacy-requests/:id/refuse",
        options: required(o.reason),
      },
    },
  },
};
