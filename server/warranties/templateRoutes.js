import { WARRANTY_TEMPLATE_PERMISSIONS } from "../../rules/permissions.js";
import { templateItemChangesSchema, templateItemSchema } from "../../rules/warranties.js";
import { getRequestLanguage, getTranslator } from "../i18n.js";
import {
  applyTemplate,
  createStandardTemplate,
  editTemplateItem,
  getTemplate,
  removeTemplateItem,
  saveTemplateItem,
} from "./templates.js";

const TEMPLATE_PATH = "/projects/:projectId/warranty-template";

export const templateRoutes = [
  {
    method: "get",
    path: TEMPLATE_PATH,
    read: ({ db }, { actor, params }) => getTemplate(db, actor, params.projectId),
  },
  {
    method: "post",
    path: TEMPLATE_PATH,
    body: templateItemSchema,
    status: 201,
    write: ({ db }, { actor, params, body }) =>
      saveTemplateItem(db, actor, { ...body, projectId: params.projectId }),
  },
  {
    method: "patch",
    path: `${TEMPLATE_PATH}/:id`,
    body: templateItemChangesSchema,
    write: ({ db }, { actor, params, body }) => editTemplateItem(db, actor, params, body),
  },
  {
    method: "delete",
    path: `${TEMPLATE_PATH}/:id`,
    write: ({ db }, { actor, params }) => removeTemplateItem(db, actor, params),
  },
  {
    method: "post",
    path: `${TEMPLATE_PATH}/standard`,
    write: ({ db }, { actor, params, request }) =>
      createStandardTemplate(
        db,
        actor,
        params.projectId,
        getTranslator(getRequestLanguage(request)),
      ),
  },
  {
    method: "post",
    path: `${TEMPLATE_PATH}/apply`,
    respond: async (context, { actor, params, response }) =>
      response.json(await applyTemplate(context, actor, params.projectId)),
  },
].map((route) => ({ ...route, permission: WARRANTY_TEMPLATE_PERMISSIONS }));
