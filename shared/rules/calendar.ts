import { getISOWeek } from "date-fns/getISOWeek";
import { parseISO } from "date-fns/parseISO";
import { datesOfMonth, daysAfter } from "./wall-clock";

export type Week = { number: number; monday: string; sunday: string; dates: string[] };

export function weekOf(date: string): Week {
  const monday = daysAfter(date, -((new Date(date).getUTCDay() + 6) % 7));
  const dates = Array.from({ length: 7 }, (_, day) => daysAfter(monday, day));
  return { number: getISOWeek(parseISO(date)), monday, sunday: daysAfter(monday, 6), dates };
}

export function weeksOfMonth(month: string): Week[] {
  const { from, to } = datesOfMonth(month);
  const weeks: Week[] = [];
  for (let week = weekOf(from); week.monday <= to; week = weekOf(daysAfter(week.monday, 7))) weeks.push(week);
  return weeks;
}
