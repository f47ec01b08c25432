import { render } from "@testing-library/react-native";
import { Linking } from "react-native";
import { WebSocket } from "ws";
import App from "../../../App.js";
import { createDevice } from "../../../services/device/phone/index.js";
import { saveSession } from "../../../services/SessionService.js";

// Unlike a phone's WebSocket, this one throws an error event that has no listener.
const createWebSocket = (url) => new WebSocket(url).on("error", () => {});

/** Mounts the whole app with the phone adapters, opened by a link to `path`. `user` may be null. */
export const renderApp = async (demo, user, path = "/") => {
  Linking.getInitialURL.mockResolvedValue(`lintel:/${path}`);
  const device = { ...createDevice(demo.url), createWebSocket };
  if (user) await saveSession(device, { ...(await user.api.get("/me")), token: user.token });
  return { ...render(<App device={device} />), device };
};
