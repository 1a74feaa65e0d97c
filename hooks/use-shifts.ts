import type { AttendanceInput } from "@shared/schemas/shifts";
import { useAction } from "./use-action";
import { usePagedList, useWholeList } from "./use-list";
import { useApi } from "./use-signed-in";
import { weeksOfMonth, type Week } from "@shared/rules/calendar";

export function useWeekShifts({ monday, sunday }: Week) {
  const api = useApi();
  return usePagedList(["shifts", "week", monday], (page) =>
    api.listShifts({ from: monday, to: sunday, ...page }),
  );
}

/** A worker's own shifts in the weeks that a month's grid shows. */
export function useMonthShifts(month: string) {
  const api = useApi();
  const dates = weeksOfMonth(month).flatMap((week) => week.dates);
  const range = { from: dates[0] ?? "", to: dates.at(-1) ?? "" };
  return useWholeList(["shifts", "month", month], (page) => api.listShifts({ ...range, ...page }));
}

export function useCrew(shiftId: string) {
  const api = useApi();
  return useWholeList(["attendance", shiftId], (page) => api.listCrew({ shiftId, ...page }));
}

export function useReportAttendance(shiftId: string) {
  const api = useApi();
  return useAction((report: AttendanceInput) => api.reportAttendance(shiftId, report), {
    refreshes: ["attendance"],
  });
}
