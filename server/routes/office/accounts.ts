import { Refusal } from "@shared/errors";
import { byId, pageOf, paging } from "@shared/schemas/fields";
import * as schemas from "@shared/schemas/office";
import {
  createAgency,
  createCompany,
  listCompanies,
  renameCompany,
  replaceLostKey,
  rotateOwnKey,
} from "../../services/office/agencies";
import {
  changeUser,
  createUser,
  listUsers,
  resetPassword,
  resetTwoFactor,
} from "../../services/office/users";
import { route } from "../route";

export const officeAccountRoutes = [
  route.post("/office/agencies", "operator", "Create an agency", {
    body: schemas.agencyInput,
    creates: true,
    reply: schemas.keyedAgencyRecord,
    handle({ ctx, body }) {
      if (ctx.isDemo)
        throw new Refusal("forbidden", {
          message: "The demo holds one agency. Set DATABASE_URL for real ones",
        });
      return createAgency(ctx.db, body);
    },
  }),
  route.post("/office/agencies/:companyCode/key", "operator", "Replace an agency's lost office key", {
    params: schemas.agencyByCode,
    reply: schemas.keyedAgencyRecord,
    handle: ({ ctx, params }) => replaceLostKey(ctx, params.companyCode),
  }),
  route.post("/office/key", "office", "Rotate the office key", {
    reply: schemas.keyedAgencyRecord,
    handle: ({ ctx, caller }) => rotateOwnKey(ctx, caller),
  }),
  route.get("/office/companies", "office", "List customer companies", {
    query: paging,
    reply: pageOf(schemas.companyRecord),
    handle: ({ ctx, caller, query }) => listCompanies(ctx, caller, query),
  }),
  route.post("/office/companies", "office", "Create a customer company", {
    body: schemas.companyInput,
    creates: true,
    reply: schemas.companyRecord,
    handle: ({ ctx, caller, body }) => createCompany(ctx, caller, body.name),
  }),
  route.patch("/office/companies/:id", "office", "Rename a customer company", {
    params: byId,
    body: schemas.companyInput,
    reply: schemas.companyRecord,
    handle: ({ ctx, caller, params, body }) => renameCompany(ctx, caller, params.id, body.name),
  }),
  route.get("/office/users", "office", "List users", {
    query: schemas.userFilter,
    reply: pageOf(schemas.officeUserRecord),
    handle: ({ ctx, caller, query }) => listUsers(ctx, caller, query),
  }),
  route.post("/office/users", "office", "Create a worker or a customer contact", {
    body: schemas.userInput,
    creates: true,
    reply: schemas.officeUserRecord,
    handle: ({ ctx, caller, body }) => createUser(ctx, caller, body),
  }),
  route.patch("/office/users/:id", "office", "Change, deactivate or reactivate a user", {
    params: byId,
    body: schemas.userChange,
    reply: schemas.officeUserRecord,
    handle: ({ ctx, caller, params, body }) => changeUser(ctx, caller, params.id, body),
  }),
  route.post("/office/users/:id/reset-password", "office", "Issue a new first password", {
    params: byId,
    reply: schemas.officeUserRecord,
    handle: ({ ctx, caller, params }) => resetPassword(ctx, caller, params.id),
  }),
  route.post("/office/users/:id/reset-two-factor", "office", "Turn a user's two-factor off", {
    params: byId,
    reply: schemas.officeUserRecord,
    handle: ({ ctx, caller, params }) => resetTwoFactor(ctx, caller, params.id),
  }),
];
