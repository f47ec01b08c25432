import {
  createIdField,
  createPageSchema,
  createSchema,
  createTextField,
  REQUIRED,
} from "./validation.js";

export const manualSchema = createSchema({
  projectId: createIdField().required(REQUIRED),
  title: createTextField(160).required(REQUIRED),
  fileKey: createIdField().required(REQUIRED),
});

export const manualChangesSchema = manualSchema.pick(["title"]);
export const manualQuerySchema = createPageSchema({ projectId: createIdField() });
