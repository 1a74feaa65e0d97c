import { legacyHookDecode, normalizeEncoding } from "@exodus/bytes/encoding.js";
import { Refusal } from "@shared/errors";
import { importFailure, type ImportJob } from "./job";

const LONGEST_LINE = 20_000;

const FAULTS: [sign: RegExp, message: string][] = [
  [
    /\0/,
    "The file is not plain text: it holds NUL bytes. Save a workbook as CSV UTF-8. " +
      "UTF-16 without a byte order mark needs --encoding utf-16le (over HTTP, text/csv; charset=utf-16le)",
  ],
  [
    /\uFFFD/,
    "The bytes do not fit the file's encoding. Save it as CSV UTF-8, or name its encoding: " +
      "Danish Excel's plain CSV needs --encoding windows-1252 (over HTTP, text/csv; charset=windows-1252)",
  ],
  [new RegExp(`(?<![^\\n])[^\\n]{${LONGEST_LINE + 1}}`), `A line is at most ${LONGEST_LINE} characters`],
];

/** A byte order mark decides the encoding, then the request, then UTF-8. It is never guessed. */
export function textOf({ bytes, charset }: ImportJob): string {
  const encoding = normalizeEncoding(charset ?? "utf-8");
  if (!encoding) {
    const message = "charset: Must be an encoding such as utf-8 or windows-1252";
    throw new Refusal("invalid_input", { field: "charset", message });
  }
  const text = legacyHookDecode(bytes, encoding).replace(/\r\n?/g, "\n");
  for (const [sign, message] of FAULTS) {
    const at = text.search(sign);
    if (at >= 0) throw importFailure([{ line: text.slice(0, at).split("\n").length, message }]);
  }
  return text;
}
