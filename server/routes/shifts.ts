import { byId, pageOf } from "@shared/schemas/fields";
import * as schemas from "@shared/schemas/shifts";
import { listCrew, listShifts, reportAttendance } from "../services/shifts";
import { route } from "./route";

export const shiftRoutes = [
  route.get("/shifts", "member", "List shifts", {
    query: schemas.shiftFilter,
    reply: pageOf(schemas.shiftRecord),
    handle: ({ ctx, caller, query }) => listShifts(ctx, caller, query),
  }),
  route.get("/attendance", "customer", "List the workers who share a shift's order, site and time", {
    query: schemas.attendanceFilter,
    reply: pageOf(schemas.crewMemberRecord),
    handle: ({ ctx, caller, query }) => listCrew(ctx, caller, query.shiftId, query),
  }),
  route.put("/attendance/:id", "customer", "Report attendance for the shift with this id", {
    params: byId,
    body: schemas.attendanceInput,
    reply: schemas.attendanceRecord,
    handle: ({ ctx, caller, params, body }) => reportAttendance(ctx, caller, params.id, body),
  }),
];
