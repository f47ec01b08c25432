import { hasPermission, hasStaffPermission } from "../rules/permissions.js";
import { DESTINATIONS } from "./destinations/index.js";

export const isDestinationPermitted = (permissions, { permission }) =>
  !permission || hasPermission(permissions, permission);

/** Staff have both Case queue and Cases, for example, and only the first shows the count. */
const dropRepeatedBadge = (item, _index, items) =>
  items.find(({ badge }) => badge === item.badge) === item ? item : { ...item, badge: undefined };

/** The menu entries that `permissions` allow, in order. */
export const buildMenuItems = (permissions) => {
  const audience = hasStaffPermission(permissions) ? "staff" : "client";
  return DESTINATIONS.filter(
    (destination) => destination.menu && isDestinationPermitted(permissions, destination),
  )
    .map(({ name, path, menu }) => ({
      ...menu,
      name,
      path,
      labelKey: (audience === "staff" && menu.staffLabelKey) || menu.labelKey,
      isTab: Boolean(menu.tabFor?.includes(audience)),
    }))
    .sort((first, second) => first.order - second.order)
    .map(dropRepeatedBadge);
};

/** The entries of the side rail on a wide screen, and of the bottom bar otherwise. */
export const selectTabItems = (menuItems, isWide) =>
  menuItems.filter((item) => (isWide ? item.section !== "admin" || item.isInRail : item.isTab));
