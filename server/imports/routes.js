import { importOptionsSchema, MAX_IMPORT_BYTES } from "../../rules/imports.js";
import { assertPermission } from "../access/reach.js";
import { receiveFile } from "../files/multipart.js";
import { parseInput } from "../http/router.js";
import { getRequestLanguage, getTranslator } from "../i18n.js";
import { buildTemplate, importOwners } from "./ownerImport.js";

const receiveOwnerList = (context, call) => {
  const { actor, request } = call;
  // Any row can name any project or person.
  assertPermission(actor, "reach.all");
  return receiveFile(context, call, MAX_IMPORT_BYTES, (file, fields) =>
    context.limiter.runImport(() =>
      importOwners(context, actor, {
        file,
        options: parseInput(importOptionsSchema, fields),
        t: getTranslator(getRequestLanguage(request)),
      }),
    ),
  );
};

export const importRoutes = [
  {
    method: "post",
    path: "/admin/imports",
    permission: "admin.imports",
    respond: async (context, call) => call.response.json(await receiveOwnerList(context, call)),
  },
  {
    method: "get",
    path: "/admin/imports/template.csv",
    permission: "admin.imports",
    respond: (_context, { request, response }) =>
      response
        .attachment("owners.csv")
        .send(buildTemplate(getTranslator(getRequestLanguage(request)))),
  },
];
