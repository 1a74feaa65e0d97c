import { legacyHookDecode, normalizeEncoding } from "@exodus/bytes/encoding.js";
import { Refusal } from "@shared/errors";
import { importFailure, type ImportJob } from "./job";

const CAUSES = {
  "\uFFFD":
    "The bytes do not fit the file's encoding. Save it as CSV UTF-8, or name its encoding: " +
    "Danish Excel's plain CSV needs --encoding windows-1252 (over HTTP, text/csv; charset=windows-1252)",
  "\0":
    "The file is not plain text: it holds NUL bytes. Save a workbook as CSV UTF-8. " +
    "UTF-16 without a byte order mark needs --encoding utf-16le (over HTTP, text/csv; charset=utf-16le)",
};

/** A byte order mark decides the encoding, then the request, then UTF-8. It is never guessed. */
export function textOf({ bytes, charset }: ImportJob): string {
  const encoding = normalizeEncoding(charset ?? "utf-8");
  if (!encoding) {
    const message = "charset: Must be an encoding such as utf-8 or windows-1252";
    throw new Refusal("invalid_input", { field: "charset", message });
  }
  const text = legacyHookDecode(bytes, encoding).replace(/\r+\n?/g, (end) =>
    end.endsWith("\n") ? "\n" : "\n".repeat(end.length),
  );
  for (const sign of ["\0", "\uFFFD"] as const) {
    const at = text.indexOf(sign);
    if (at >= 0) throw importFailure([{ line: text.slice(0, at).split("\n").length, message: CAUSES[sign] }]);
  }
  return text;
}
