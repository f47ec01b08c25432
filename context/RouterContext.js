import { createContext, useContext } from "react";

export const RouterContext = createContext(null);

/** Returns `{openLink(path, {replace}), goBack, getCurrentLink, menuItems, tabItems}`. */
export const useRouter = () => useContext(RouterContext);
