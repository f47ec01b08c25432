import {
  createIdField,
  createPageSchema,
  createSchema,
  createTextField,
  REQUIRED,
} from "./validation.js";

export const newsItemSchema = createSchema({
  projectId: createIdField().required(REQUIRED),
  title: createTextField(160).required(REQUIRED),
  body: createTextField(10_000).required(REQUIRED),
  imageKey: createIdField().nullable(),
});

export const newsChangesSchema = newsItemSchema.omit(["projectId"]).partial();

export const newsQuerySchema = createPageSchema({ projectId: createIdField() });
