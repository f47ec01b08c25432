import { useNavigationState } from "@react-navigation/native";
import { createContext, useContext } from "react";

const SupersededContext = createContext(false);

/**
 * Whether the side rail has opened another section above this screen. Such a screen is kept only
 * as a history entry, so that a long session does not accumulate mounted screens and live queries.
 */
export const useIsSuperseded = () => useContext(SupersededContext);

/** Wraps each route of the root stack. A section starts at each route named `sectionRouteName`. */
const StackEntry = ({ routeKey, sectionRouteName, children }) => {
  const isSuperseded = useNavigationState(({ routes }) => {
    const index = routes.findIndex((route) => route.key === routeKey);
    return index !== -1 && routes.slice(index + 1).some((route) => route.name === sectionRouteName);
  });
  return <SupersededContext value={isSuperseded}>{children}</SupersededContext>;
};

export default StackEntry;
