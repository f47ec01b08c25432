import { createContext } from "react";

/** True where a button is as wide as its title instead of its container: on a wide screen's page. */
export const CompactButtonsContext = createContext(false);
