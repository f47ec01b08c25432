import { createNavigationContainerRef, StackActions } from "@react-navigation/native";
import { buildLink, parseLink, TABS_ROUTE } from "./links.js";
import { buildMenuItems, selectTabItems } from "./menu.js";

export const navigationRef = createNavigationContainerRef();

const getCurrentLink = () =>
  navigationRef.isReady() ? buildLink(navigationRef.getRootState()) : null;

/** The value of RouterContext. */
export const createRouter = (permissions, isWide) => {
  const menuItems = buildMenuItems(permissions);
  const tabItems = selectTabItems(menuItems, isWide);

  const openLink = (path, { replace = false } = {}) => {
    const { name, params } = parseLink(path) ?? parseLink("/");
    if (tabItems.some((item) => item.name === name)) {
      navigationRef.navigate(TABS_ROUTE, { screen: name, params }, { pop: true });
    } else {
      navigationRef.dispatch(
        replace ? StackActions.replace(name, params) : StackActions.push(name, params),
      );
    }
  };

  /** Opens a tab above the stacked screens instead of popping them, so Back returns to them. */
  const pushTab = (item) => {
    const isTabFocused = navigationRef.getRootState().routes.at(-1).name === TABS_ROUTE;
    if (isTabFocused) openLink(item.path);
    else navigationRef.dispatch(StackActions.push(TABS_ROUTE, { screen: item.name }));
  };

  const goBack = () => (navigationRef.canGoBack() ? navigationRef.goBack() : openLink("/"));

  return { menuItems, tabItems, openLink, pushTab, goBack, getCurrentLink };
};
