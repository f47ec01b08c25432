import { createContext, useContext } from "react";

export const RouterContext = createContext(null);

/** Returns `{openLink(path, {replace}), goBack, menuItems, tabItems}`, provided by the navigator. */
export const useRouter = () => useContext(RouterContext);
