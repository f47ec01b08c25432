import { act, fireEvent, screen } from "@testing-library/react-native";
import { AppState, DeviceEventEmitter, Linking } from "react-native";

/** Presses the topmost button named `name`. */
export const pressButton = async (name) =>
  fireEvent.press((await screen.findAllByRole("button", { name })).at(-1));

/** Calls each listener that was given to the preset's `addEventListener` mock and not removed. */
const emitEvent = ({ addEventListener: { mock } }, eventName, payload) =>
  act(async () => {
    for (const [index, [name, listener]] of [...mock.calls.entries()]) {
      const isRemoved = mock.results[index].value.remove.mock.calls.length > 0;
      if (name === eventName && !isRemoved) listener(payload);
    }
  });

export const emitLink = (url) => emitEvent(Linking, "url", { url });

export const emitAppState = (state) => emitEvent(AppState, "change", state);

export const pressHardwareBack = () =>
  act(async () => DeviceEventEmitter.emit("hardwareBackPress"));
