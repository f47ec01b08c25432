import { registerRootComponent } from "expo";
import { Platform } from "react-native";
import App from "./App.js";

// require() inside the condition lets each bundle drop the other platform's adapters.
const { createDevice } =
  Platform.OS === "web"
    ? require("./services/device/browser/index.js")
    : require("./services/device/phone/index.js");

const device = createDevice(process.env.EXPO_PUBLIC_API_URL);

registerRootComponent(() => <App device={device} />);
