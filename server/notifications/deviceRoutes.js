import {
  createEnumField,
  createSchema,
  createTextField,
  REQUIRED,
} from "../../rules/validation.js";
import { ApiError } from "../http/errors.js";
import { revokeDeviceToken, saveDeviceToken } from "./deviceStore.js";
import { scheduleDeviceSync } from "./pushGateway.js";

const deviceSchema = createSchema({
  token: createTextField(4096).required(REQUIRED),
  platform: createEnumField(["ios", "android", "web"]).required(REQUIRED),
});

export const deviceRoutes = [
  {
    method: "post",
    path: "/devices",
    body: deviceSchema,
    status: 201,
    write: (context, { actor, body }) => {
      const device = { ...body, userId: actor.id };
      saveDeviceToken(context.db, { ...device, sessionHash: actor.tokenHash });
      scheduleDeviceSync(context);
      return device;
    },
  },
  {
    method: "delete",
    path: "/devices/:token",
    write: (context, { actor, params }) => {
      if (!revokeDeviceToken(context.db, actor.id, params.token)) {
        throw new ApiError(404, "not_found");
      }
      scheduleDeviceSync(context);
    },
  },
];
