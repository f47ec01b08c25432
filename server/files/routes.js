import contentDisposition from "content-disposition";
import { MAX_FILE_BYTES, videoPreviewSchema } from "../../rules/files.js";
import { createEnumField, createSchema, createTextField } from "../../rules/validation.js";
import { parseInput } from "../http/router.js";
import { getReadableFile } from "./attachments.js";
import { FILE_VARIANTS } from "./fileStore.js";
import { receiveFile } from "./multipart.js";
import { saveUpload } from "./uploads.js";

const uploadSchema = createSchema({ name: createTextField(255) });
const downloadQuerySchema = createSchema({ variant: createEnumField(FILE_VARIANTS) });

const uploadFile = async (context, call) => {
  const file = await receiveFile(context, call, MAX_FILE_BYTES, (upload, fields) => {
    // Phones percent-encode the multipart filename, so the app also sends it as a text field.
    const { name } = parseInput(uploadSchema, { name: upload.originalname, ...fields });
    const videoPreview = fields.poster ? parseInput(videoPreviewSchema, fields) : undefined;
    return saveUpload(context, call.actor, { ...upload, videoPreview }, name);
  });
  call.response.status(201).json(file);
};

const downloadFile = (context, { actor, params, query, response }) => {
  const file = getReadableFile(context, actor, params.fileKey);
  response.sendFile(context.fileStore.getPath(file.fileKey, query.variant), {
    dotfiles: "allow",
    headers: {
      "Content-Type": query.variant === "thumbnail" ? "image/webp" : file.mime,
      "Content-Disposition": contentDisposition(file.name, { type: "inline" }),
    },
  });
};

export const fileRoutes = [
  {
    method: "post",
    path: "/files",
    respond: (context, call) => context.limiter.runUpload(call, () => uploadFile(context, call)),
  },
  { method: "get", path: "/files/:fileKey", query: downloadQuerySchema, respond: downloadFile },
];
