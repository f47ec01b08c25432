import { once } from "node:events";
import { WebSocket } from "ws";

/** Opens a real WebSocket as `user` and records the frames that it receives. */
export const openSocketProbe = async (server, user) => {
  const socket = new WebSocket(`${server.url.replace("http", "ws")}/ws?token=${user.token}`);
  const frames = [];
  socket.on("message", (frame) => frames.push(JSON.parse(frame)));
  await once(socket, "open");

  return {
    socket,

    /** The data of each `event` frame sent so far. The ping round trip flushes frames in flight. */
    async listEvents(event) {
      socket.ping();
      await once(socket, "pong");
      return frames.filter((frame) => frame.event === event).map((frame) => frame.data);
    },
  };
};
