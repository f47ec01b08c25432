import { createContext, useContext } from "react";

/** False around a screen that has no back button: a tab, or the detail pane of a SplitView. */
export const BackButtonContext = createContext(true);

export const useHasBackButton = () => useContext(BackButtonContext);
