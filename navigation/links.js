import { findFocusedRoute, getPathFromState, getStateFromPath } from "@react-navigation/native";
import { DESTINATIONS } from "./destinations/index.js";

export const TABS_ROUTE = "Tabs";

const PATH_CONFIG = {
  screens: Object.fromEntries(DESTINATIONS.map(({ name, path }) => [name, path.slice(1)])),
};

/** Returns the `{name, params}` of the destination at `path`, or undefined. */
export const parseLink = (path) => {
  const route = getStateFromPath(path, PATH_CONFIG)?.routes[0];
  return route && { name: route.name, params: route.params };
};

/** The path of the focused screen of a navigation `state`. */
export const buildLink = (state) => {
  const route = findFocusedRoute(state);
  // Until the tab navigator has a state of its own, its screen is in the route's params.
  const { screen: name = "Home", params } =
    route.name === TABS_ROUTE ? (route.params ?? {}) : { ...route, screen: route.name };
  return getPathFromState({ routes: [{ name, params }] }, PATH_CONFIG);
};

/** A destination has one link, whether the current layout shows it as a tab or on the stack. */
export const createLinking = ({ links, basePath }, tabNames) => ({
  ...links,
  config: { initialRouteName: TABS_ROUTE, screens: {} },
  getPathFromState: (state) => basePath + buildLink(state),
  getStateFromPath: (fullPath) => {
    const route = parseLink(
      fullPath.startsWith(`${basePath}/`) ? fullPath.slice(basePath.length) : fullPath,
    );
    if (!route) return undefined;
    return tabNames.includes(route.name)
      ? { routes: [{ name: TABS_ROUTE, state: { routes: [route] } }] }
      : { index: 1, routes: [{ name: TABS_ROUTE }, route] };
  },
});
