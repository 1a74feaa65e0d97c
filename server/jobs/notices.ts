import { format } from "date-fns/format";
import { da } from "date-fns/locale/da";
import { enGB } from "date-fns/locale/en-GB";
import { parseISO } from "date-fns/parseISO";
import { chunks } from "@shared/collections";
import type { Language } from "@shared/vocabulary";
import type { Push } from "../gateways/push";
import type { NewJob } from "./queue";

// A push shows on a locked screen, so none of these holds a name or an amount.
const KINDS = {
  shift_reminder: {
    screen: "shifts",
    en: ["Upcoming shift", "A shift starts %."],
    da: ["Kommende vagt", "En vagt starter %."],
  },
  shift_created: {
    screen: "shifts",
    en: ["New shift", "A shift is planned for %."],
    da: ["Ny vagt", "Der er planlagt en vagt %."],
  },
  shift_changed: {
    screen: "shifts",
    en: ["Shift changed", "A shift has changed: it starts %."],
    da: ["Vagt ændret", "En vagt er ændret: den starter %."],
  },
  shift_cancelled: {
    screen: "shifts",
    en: ["Shift cancelled", "The shift on % is cancelled."],
    da: ["Vagt aflyst", "Vagten % er aflyst."],
  },
  shifts_changed: {
    screen: "shifts",
    en: ["Schedule changed", "Several shifts are new or changed."],
    da: ["Vagtplan ændret", "Flere vagter er nye eller ændrede."],
  },
  hours_approved: {
    screen: "hours",
    en: ["Hours approved", "Your hours have been approved."],
    da: ["Timer godkendt", "Dine timer er godkendt."],
  },
  hours_rejected: {
    screen: "hours",
    en: ["Hours rejected", "An entry needs correcting."],
    da: ["Timer afvist", "En registrering skal rettes."],
  },
  expenses_approved: {
    screen: "expenses",
    en: ["Expenses approved", "Your expenses have been approved."],
    da: ["Udlæg godkendt", "Dine udlæg er godkendt."],
  },
  expenses_rejected: {
    screen: "expenses",
    en: ["Expense rejected", "An expense needs correcting."],
    da: ["Udlæg afvist", "Et udlæg skal rettes."],
  },
} as const;

export type News = { kind: keyof typeof KINDS; date: string; time?: string };

/** News for a worker, or for the contacts at a company: `to` is the id of either. */
export type Notice = News & { to: string };

export type Reminder = { shiftId: string; startsAt: string };

export type Delivery = News & { sessionId: string; postponed?: number; firstJobId?: string };

export const preferenceFor = ({ kind }: News) =>
  KINDS[kind].screen === "shifts" ? "shiftReminders" : "approvalUpdates";

export function composePush({ kind, date, time }: News, language: Language): Omit<Push, "id"> {
  const {
    screen,
    [language]: [title, text],
  } = KINDS[kind];
  const when =
    language === "da"
      ? `${format(parseISO(date), "EEEE 'den' d. MMMM", { locale: da })} kl. ${time}`
      : `${format(parseISO(date), "EEEE d MMMM", { locale: enGB })} at ${time}`;
  return {
    title,
    text: text.replace("%", when),
    target: screen === "expenses" ? { screen } : { screen, date },
  };
}

export const noticeJobs = (notices: readonly Notice[]): NewJob[] =>
  chunks(notices, 500).map((batch) => ({ name: "notices", data: { notices: batch } }));
