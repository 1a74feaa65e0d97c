import { createReadStream } from "node:fs";
import { writeFile } from "node:fs/promises";
import { buffer } from "node:stream/consumers";
import { Option, type Command } from "commander";
import { LIMITS } from "@shared/limits";
import { readAllPages, readBytes, readRecord, readWithProgress, type Call } from "./client";
import { GROUPS, type Action, type Group } from "./commands";
import { CommandFailure, EXIT, systemCode } from "./failure";
import { asDetails, asJson, asTable, progressPrinter, type Fields } from "./output";

type Given = { call: Call; fields: Record<string, string>; file: string; encoding?: string };

const misuse = (message: string) => new CommandFailure(EXIT.usage, [message]);

async function contentOf(file: string, mostBytes: number): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = await buffer(createReadStream(file, { end: mostBytes })).catch((error: unknown) => {
    throw misuse(`Cannot read ${file} (${systemCode(error)})`);
  });
  if (bytes.length > mostBytes) throw misuse(`${file} is over the limit of ${mostBytes} bytes`);
  return new Uint8Array(bytes);
}

async function download(call: Call, output: string | undefined): Promise<void> {
  if (!output && process.stdout.isTTY) throw misuse("Name the file to write with --output");
  const bytes = await readBytes(call);
  if (!output) return void process.stdout.write(bytes);
  // These files hold personal data, and one that is already there may have been worked on.
  await writeFile(output, bytes, { flag: "wx", mode: 0o600 }).catch((error: unknown) => {
    const code = systemCode(error);
    throw misuse(code === "EEXIST" ? `${output} already exists` : `Cannot write ${output} (${code})`);
  });
}

async function recordFrom({ kind, sets }: Action, { call, fields, file, encoding }: Given): Promise<Fields> {
  if (kind === "import") {
    const type = encoding ? `text/csv; charset=${encoding}` : "text/csv";
    const body = new Blob([await contentOf(file, LIMITS.importBytes)], { type });
    return readWithProgress({ ...call, query: fields, body }, progressPrinter());
  }
  if (kind === "upload") {
    const body = new FormData();
    for (const [name, value] of Object.entries(fields)) body.append(name, value);
    body.append("file", new Blob([await contentOf(file, LIMITS.fileBytes)]));
    return readRecord({ ...call, body });
  }
  if (call.method === "GET") return readRecord(call);
  const body = JSON.stringify({ ...fields, ...sets });
  return readRecord({ ...call, body, headers: { "content-type": "application/json" } });
}

async function run(group: Group, action: Action, command: Command): Promise<void> {
  const { json, output, encoding, ...fields } = command.opts<Record<string, string>>();
  const args = [...command.args];
  const [method = "", pattern = ""] = action.route.split(" ");
  const path = `/office${pattern.replace(/:\w+/g, () => encodeURIComponent(args.shift() ?? ""))}`;
  const call: Call = { key: group.key ?? "OFFICE_KEY", method, path };

  if (action.kind === "download") return download(call, output);
  if (typeof action.kind === "object") {
    const items = await readAllPages({ ...call, query: fields });
    return console.log(json ? asJson(items) : asTable(items, action.kind.columns.split(" ")));
  }
  const record = await recordFrom(action, { call, fields, file: args.shift() ?? "", encoding });
  console.log(json ? asJson(record) : asDetails(record) || "Done");
}

function addAction(parent: Command, group: Group, name: string, action: Action): Command {
  const { kind, route, help, options = [] } = action;
  const command = parent.command(name).description(help);
  for (const [, parameter] of route.matchAll(/:(\w+)/g)) command.argument(`<${parameter}>`);
  if (kind === "import" || kind === "upload") command.argument("<file>");
  for (const spec of options) {
    const option = new Option(spec.flags, spec.required ? `required: ${spec.help}` : spec.help);
    command.addOption(
      (spec.choices ? option.choices(spec.choices) : option).makeOptionMandatory(!!spec.required),
    );
  }
  if (kind === "import") command.option("--encoding <name>", "such as windows-1252; UTF-8 unless given");
  if (kind === "download") command.option("-o, --output <file>", "a new file; standard output unless given");
  else command.option("--json", "print JSON instead of a table");
  return command.action(() => run(group, action, command));
}

export function addOfficeCommands(office: Command): void {
  for (const [groupName, group] of Object.entries(GROUPS)) {
    const example = `\nExample:\n  temp-worker-timesheet office ${groupName} ${group.example}`;
    const parent = office.command(groupName).description(group.help).addHelpText("after", example);
    for (const [name, action] of Object.entries(group.actions)) {
      const command = addAction(parent, group, name, action);
      if (group.example.split(" ")[0] === name) command.addHelpText("after", example);
    }
  }
}
