import { parse } from "csv-parse/sync";
import { importFailure } from "./job";

/** The headings that mean a field, beside its own name. The first is the usual Danish one. */
export type Columns<Field extends string> = Record<Field, { headings: string[]; optional?: true }>;

export type Header<Field extends string> = {
  line: number;
  delimiter: string;
  cells: string[];
  /** The field that each cell names, if any. */
  fields: (Field | undefined)[];
};

const DELIMITERS = [";", ",", "\t", "|"];
const LINES_SEARCHED = 50;
const CHARACTERS_SEARCHED = 50_000;

const plain = (heading: string) =>
  heading
    .normalize("NFC")
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, "");

function cellsOf(line: string, delimiter: string): string[] {
  try {
    return parse(line, { delimiter, trim: true })[0] ?? [];
  } catch {
    return [];
  }
}

/** The header is the first line, and the separator, under which most of the needed columns are found. */
export function findHeader<Field extends string>(text: string, columns: Columns<Field>): Header<Field> {
  const known = Object.keys(columns) as Field[];
  const fieldByHeading = new Map(
    known.flatMap((field) =>
      [field, ...columns[field].headings].map((name) => [plain(name), field] as const),
    ),
  );
  const missingFrom = ({ fields }: Header<Field>) =>
    known.filter((field) => !columns[field].optional && !fields.includes(field));

  let header: Header<Field> = { line: 1, delimiter: ",", cells: [], fields: [] };
  for (const [at, line] of text.slice(0, CHARACTERS_SEARCHED).split("\n", LINES_SEARCHED).entries()) {
    for (const delimiter of DELIMITERS) {
      const cells = cellsOf(line, delimiter);
      const fields = cells.map((cell) => fieldByHeading.get(plain(cell)));
      const candidate = { line: at + 1, delimiter, cells, fields };
      if (missingFrom(candidate).length < missingFrom(header).length) header = candidate;
    }
  }

  const { line, cells, fields } = header;
  const problems = [
    ...missingFrom(header).map((field) => ({
      field,
      message: `The header row needs a column named ${field} or ${columns[field].headings[0]}`,
    })),
    ...known.flatMap((field) => {
      const headings = cells.filter((_, at) => fields[at] === field);
      const message = `The columns "${headings.join('" and "')}" mean the same. Remove or rename one`;
      return headings.length > 1 ? { field, message } : [];
    }),
  ];
  if (problems.length) throw importFailure(problems.map((problem) => ({ line, ...problem })));
  return header;
}
