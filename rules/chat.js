import { getFileKind } from "./files.js";
import {
  createIdField,
  createPageSchema,
  createSchema,
  createTextField,
  REQUIRED,
} from "./validation.js";

export const MAX_MESSAGE_LENGTH = 5000;

export const conversationSchema = createSchema({ withUserId: createIdField().required(REQUIRED) });

export const chatSearchSchema = createPageSchema({ q: createTextField(160).nullable() });

export const messageSchema = createSchema({
  id: createIdField(),
  text: createTextField(MAX_MESSAGE_LENGTH)
    .nullable()
    .test("textOrFile", REQUIRED, (text, { parent }) => Boolean(text || parent.fileKey)),
  fileKey: createIdField().nullable(),
});

/** The text that stands for `message` in the conversation list and in notifications. */
export const summarizeMessage = (t, { text, attachment }) => {
  if (text) return text;
  const kind = getFileKind(attachment.mime);
  return kind === "pdf" ? attachment.name : t(`chat.attachmentKinds.${kind}`);
};
