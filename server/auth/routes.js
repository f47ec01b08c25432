import { createSchema, createTextField, REQUIRED } from "../../rules/validation.js";
import { getRequestLanguage } from "../i18n.js";
import { endSession } from "./sessions.js";
import { exchangeGrant } from "./signIn.js";

const grantSchema = createSchema({
  grant: createTextField(128).required(REQUIRED),
  verifier: createTextField(128).required(REQUIRED),
});

export const sessionRoutes = [
  {
    method: "post",
    path: "/auth/session",
    isPublic: true,
    body: grantSchema,
    write: (context, { body, request }) =>
      exchangeGrant(context, body, getRequestLanguage(request)),
  },
  {
    method: "delete",
    path: "/auth/session",
    write: (context, { actor }) => endSession(context, actor),
  },
];
