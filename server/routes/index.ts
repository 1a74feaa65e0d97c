import * as z from "zod";
import { Refusal } from "@shared/errors";
import { accountRoutes } from "./account";
import { authRoutes } from "./auth";
import { expenseRoutes } from "./expenses";
import { hoursRoutes } from "./hours";
import { officeAccountRoutes } from "./office/accounts";
import { officeImportRoutes } from "./office/imports";
import { officePayRoutes } from "./office/pay";
import { officePlanningRoutes } from "./office/planning";
import { officePrivacyRoutes } from "./office/privacy";
import { orderRoutes } from "./orders";
import { route, type Route } from "./route";
import { shiftRoutes } from "./shifts";
import { workerFileRoutes } from "./worker-files";

const healthRoute = route.get("/health", "anyone", "Answer 200 while the database does", {
  reply: z.object({ status: z.literal("ok") }),
  async handle({ ctx }) {
    await ctx.connection.query({ text: "select 1" }).catch(() => {
      throw new Refusal("unavailable");
    });
    return { status: "ok" };
  },
});

const openApiRoute = route.get("/openapi.json", "anyone", "Describe this API", {
  reply: z.looseObject({ openapi: z.string() }),
  // Loaded when asked for, because most servers never are.
  handle: async () => (await import("../openapi")).openApiDocument(ROUTES),
});

/** Express tries these in order, so the busiest come first. */
export const ROUTES: Route[] = [
  ...hoursRoutes,
  ...authRoutes,
  healthRoute,
  ...shiftRoutes,
  ...orderRoutes,
  ...accountRoutes,
  ...expenseRoutes,
  ...workerFileRoutes,
  ...officeAccountRoutes,
  ...officePlanningRoutes,
  ...officeImportRoutes,
  ...officePayRoutes,
  ...officePrivacyRoutes,
  openApiRoute,
];
