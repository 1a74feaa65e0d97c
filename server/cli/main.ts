import { Command } from "commander";
import { StartError } from "../config/settings";

const program = new Command("temp-worker-timesheet");

program
  .command("serve")
  .description("serve the API and the web app")
  .action(async () => (await import("./serve")).serve());

await program.parseAsync().catch((error: unknown) => {
  if (!(error instanceof StartError)) throw error;
  program.error(error.message);
});
