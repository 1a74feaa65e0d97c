import { Command, CommanderError } from "commander";
import { description, name, version } from "../../package.json";
import { DEFAULT_URL } from "./client";
import { CommandFailure, EXIT } from "./failure";
import { addOfficeCommands } from "./office";
import { harmless } from "./output";

const OFFICE_HELP = `
Environment:
  TIMESHEET_URL  the server's address (default ${DEFAULT_URL})
  OFFICE_KEY     the agency's key
  OPERATOR_KEY   the server's key, for "office agencies"

Examples:
  ${name} office users list --role worker
  ${name} office import shifts uge-2.csv
  ${name} office payroll-runs create --through 2027-01-31
  ${name} office payroll-runs download ID --output januar.csv

Exit codes:
  0 done, ${EXIT.refused} refused, ${EXIT.usage} wrong usage, ${EXIT.noAnswer} the server failed or gave no answer`;

const SERVE_HELP = `
Environment:
  HOST, PORT                where to listen (default ${DEFAULT_URL})
  DATA_DIR                  the folder for uploaded files (default .data)
  DATABASE_URL              PostgreSQL; without it this is the demo
  SECRET_KEY, OPERATOR_KEY  32 characters or more, required with DATABASE_URL
  TRUST_PROXY               how many proxies stand in front (default 0)

Example:
  PORT=8080 ${name} serve`;

// The server is loaded only here, so that the office commands start quickly.
async function serve(): Promise<void> {
  const { StartError } = await import("../config/settings");
  await (await import("./serve")).serve().catch((error: unknown) => {
    throw error instanceof StartError ? new CommandFailure(EXIT.refused, error.message.split("\n")) : error;
  });
}

const program = new Command(name)
  .description(description)
  .version(version)
  .exitOverride()
  .showHelpAfterError("Add --help to see what this command takes.")
  .addHelpText("after", OFFICE_HELP);

program
  .command("serve")
  .description("serve the API and the web app")
  .addHelpText("after", SERVE_HELP)
  .action(serve);

addOfficeCommands(
  program
    .command("office")
    .description("run an agency's back office, over HTTP")
    .addHelpText("after", OFFICE_HELP),
);

// A reader such as `head` may leave before the output ends.
process.stdout.on("error", (error: NodeJS.ErrnoException) => {
  if (error.code !== "EPIPE") throw error;
});

await program.parseAsync().catch((error: unknown) => {
  if (error instanceof CommanderError) return void (process.exitCode = error.exitCode && EXIT.usage);
  if (!(error instanceof CommandFailure)) throw error;
  const report = `error: ${error.lines.map(harmless).join("\n")}\n`;
  // A server that failed to start may have left a connection open.
  process.stderr.write(report, () => process.exit(error.exitCode));
});
