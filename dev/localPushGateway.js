import { publishToUsers } from "../server/realtime/publish.js";

/** Adds `notification` to its user's list, unless the in-app channel already has. */
const addToList = (context, notification) => {
  const { changes } = context.db.run(
    `INSERT INTO notifications (id, userId, event, title, body, link, createdAt)
     VALUES (@id, @userId, @event, @title, @body, @link, @createdAt)
     ON CONFLICT (id) DO UPDATE SET isListed = 1 WHERE NOT isListed`,
    notification,
  );
  if (changes > 0) publishToUsers(context, [notification.userId], "notification.new", notification);
};

/**
 * A PushGateway that stores tokens in `devicesByToken` and writes each push into the in-app list.
 * `getContext` returns the server's context, which is created after the gateway.
 */
export const createLocalPushGateway = (getContext) => {
  const devicesByToken = new Map();
  return {
    devicesByToken,
    async register(userId, token, platform) {
      devicesByToken.set(token, { userId, platform });
    },
    async unregister(token) {
      devicesByToken.delete(token);
    },
    async send({ notification }) {
      const context = getContext();
      await context.db.write(() => addToList(context, notification));
    },
  };
};
