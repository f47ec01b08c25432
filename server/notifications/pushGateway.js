import { MINUTE_MS } from "../../rules/time.js";
import {
  deleteRevokedDevice,
  listActiveDevices,
  listRevokedDevices,
  listUnregisteredDevices,
  markDeviceRegistered,
} from "./deviceStore.js";
import { countNotificationBadges } from "./inbox.js";

/**
 * The optional `push` argument of `createApp`. See docs/push.md.
 *
 * @typedef {object} PushGateway
 * @property {(userId: string, token: string, platform: string) => Promise<void>} register
 * @property {(token: string) => Promise<void>} unregister
 * @property {(push: {notification: object, devices: object[], badgeCount: number}) => Promise<void>} send
 */

const JOB_NAME = "syncDevices";

/** A gateway's error message can quote a device token or a notification, so it is not logged. */
const describeFailure = (error) => error.code ?? error.name;

const registerDevice = async ({ db, push }, device) => {
  await push.register(device.userId, device.token, device.platform);
  await db.write(() => markDeviceRegistered(db, device));
};

const unregisterDevice = async ({ db, push }, { token }) => {
  await push?.unregister(token);
  await db.write(() => deleteRevokedDevice(db, token));
};

// The calls are sequential, so the gateway sees the changes to one token in order.
const syncDevices = async (context, signal) => {
  const { db, push, logger } = context;
  const applyToDevices = async (devices, operation) => {
    for (const device of devices) {
      if (signal.aborted) return;
      await operation(context, device).catch((error) =>
        logger.warn(
          { reason: describeFailure(error), userId: device.userId },
          "Push token sync failed",
        ),
      );
    }
  };
  await applyToDevices(listRevokedDevices(db), unregisterDevice);
  if (push) await applyToDevices(listUnregisteredDevices(db), registerDevice);
};

export const deviceSyncJob = { name: JOB_NAME, intervalMs: MINUTE_MS, run: syncDevices };

/** Call it inside a write that saves or revokes a device token, or deletes a session. */
export const scheduleDeviceSync = ({ db, scheduler }) =>
  db.onCommit(() => scheduler.runJob(JOB_NAME));

/** Hands `notification` to the gateway after the commit. Returns the number of target devices. */
export const sendPush = ({ db, push, logger }, notification) => {
  if (!push) return 0;
  const { userId } = notification;
  const devices = listActiveDevices(db, userId);
  const badgeCount = countNotificationBadges(db, { id: userId }).notifications;
  db.onCommit(async () => {
    try {
      await push.send({ notification, devices, badgeCount });
    } catch (error) {
      logger.warn({ reason: describeFailure(error), userId }, "Push failed");
    }
  });
  return devices.length;
};
