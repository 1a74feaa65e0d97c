import { format } from "date-fns/format";
import { da } from "date-fns/locale/da";
import { enGB } from "date-fns/locale/en-GB";
import { parseISO } from "date-fns/parseISO";
import { writeDecimal } from "@shared/rules/typed-input";
import { localDate, localTime, type Zone } from "@shared/rules/zone";
import { language, t } from ".";

const PATTERNS = {
  month: { en: "LLLL yyyy", da: "LLLL yyyy" },
  weekday: { en: "EEE", da: "EEEEEE" },
  day: { en: "EEE d MMM", da: "EEE d. MMM" },
  fullDay: { en: "EEEE d MMMM", da: "EEEE d. MMMM" },
  date: { en: "d MMM yyyy", da: "d. MMM yyyy" },
};

/** Takes a date, or a month as "2027-01". */
export function showDate(date: string, pattern: keyof typeof PATTERNS = "date"): string {
  const text = format(parseISO(date), PATTERNS[pattern][language()], {
    locale: language() === "da" ? da : enGB,
  });
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function showMoment(zone: Zone, moment: string): string {
  const instant = new Date(moment);
  return `${showDate(localDate(zone, instant))} ${localTime(zone, instant)}`;
}

export const showDay = (zone: Zone, moment: string) => showDate(localDate(zone, new Date(moment)));

export const showPeriod = (first: string | null, last: string | null) =>
  last
    ? [first && showDate(first), showDate(last)].filter(Boolean).join(" – ")
    : first
      ? t("from", { date: showDate(first) })
      : "";

export const showTimes = (times: { startTime: string; endTime: string }) =>
  `${times.startTime}–${times.endTime}`;

export const showNumber = (figure: number) => writeDecimal(figure, language());

export const showHours = (hours: number) => t("hours.amount", { hours: showNumber(hours) });

export function showMoney({ amount, currency }: { amount: number; currency: string }): string {
  const grouped = showNumber(amount).replace(/\B(?=(\d{3})+[.,])/g, language() === "da" ? "." : ",");
  return `${grouped} ${currency}`;
}

/** Joins the parts of a line that are there. */
export const dotted = (...parts: (string | false | null | undefined)[]) => parts.filter(Boolean).join(" · ");
