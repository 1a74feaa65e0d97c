import type { Language } from "../vocabulary";

/** Reads "0730", "730", "7.30", "7:30" and "7,30" as 07:30, and "15" as 15:00. */
export function readTime(typed: string): string | null {
  const match = /^(?:(\d{1,2})[:.,]?(\d{2})|(\d{1,2}))$/.exec(typed.trim());
  if (!match) return null;
  const [hour, minute] = [(match[1] ?? match[3] ?? "").padStart(2, "0"), match[2] ?? "00"];
  if (hour === "24" && minute === "00") return "00:00";
  return hour < "24" && minute < "60" ? `${hour}:${minute}` : null;
}

/** An empty break is no break. */
export const readMinutes = (typed: string) => (/^\d{0,4}$/.test(typed.trim()) ? Number(typed) : null);

const GROUPED_AMOUNT: Record<Language, RegExp> = {
  da: /^[1-9]\d{0,2}(?:(?:\.\d{3})+,\d{1,2}|(?:\.\d{3}){2,})$/,
  en: /^[1-9]\d{0,2}(?:(?:,\d{3})+\.\d{1,2}|(?:,\d{3}){2,})$/,
};

/** Either decimal mark is accepted. "1.249" could be two different amounts, so it is refused. */
export function readAmount(typed: string, language: Language): number | null {
  const text = typed.trim();
  const plain = GROUPED_AMOUNT[language].test(text)
    ? text.replaceAll(language === "da" ? "." : ",", "")
    : text;
  return /^\d{1,12}(?:[.,]\d{1,2})?$/.test(plain) ? Number(plain.replace(",", ".")) : null;
}

export const writeDecimal = (figure: number, language: Language) =>
  figure.toFixed(2).replace(".", language === "da" ? "," : ".");
