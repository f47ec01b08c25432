import { usePreventRemoveContext } from "@react-navigation/native";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Badge from "../components/common/Badge.js";
import Text from "../components/common/Text.js";
import Touchable from "../components/common/Touchable.js";
import Icon from "../components/icons/Icon.js";
import Logo from "../components/icons/Logo.js";
import { useRouter } from "../context/RouterContext.js";
import { useMenuItem } from "../hooks/useMenuItem.js";
import { colors, layout, radii, sizes, spacing } from "../styles/index.js";
import { buildLink } from "./links.js";

const RailItem = ({ item, isActive }) => {
  const { label, badgeCount, touchableProps } = useMenuItem(item);
  const color = isActive ? colors.onInk : colors.onInkMuted;
  const { openLink, pushTab } = useRouter();
  const { preventedRoutes } = usePreventRemoveContext();
  const hasUnsavedForm = Object.values(preventedRoutes).some((route) => route.preventRemove);

  // openLink pops the stack, which makes a form ask before it discards its changes.
  const handlePress = () => (hasUnsavedForm ? openLink(item.path) : pushTab(item));

  return (
    <Touchable
      aria-current={isActive ? "page" : undefined}
      style={[layout.row, styles.item, isActive && styles.activeItem]}
      {...touchableProps}
      onPress={handlePress}
    >
      <Icon name={item.icon} color={color} />
      <Text variant={isActive ? "strong" : "body"} color={color} style={layout.fill}>
        {label}
      </Text>
      <Badge count={badgeCount} />
    </Touchable>
  );
};

/** The item with the longest path that `link` is at or below. */
const findLinkItem = (items, link) => {
  const [path] = link.split("?");
  const containsPath = (prefix) => `${path}/`.startsWith(`${prefix}/`);
  return items
    .filter((item) => containsPath(item.path) || item.detailPaths?.some(containsPath))
    .sort((first, second) => second.path.length - first.path.length)[0];
};

/** A screen that is under no item, such as a document, keeps the item that it was opened from. */
const findActiveItem = (items, routes) =>
  routes.map((route) => findLinkItem(items, buildLink({ routes: [route] }))).findLast(Boolean);

const SideRail = ({ routes }) => {
  const { tabItems } = useRouter();
  const insets = useSafeAreaInsets();
  const activeItem = findActiveItem(tabItems, routes);
  return (
    <View
      role="navigation"
      style={[styles.rail, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <View style={styles.logo}>
        <Logo />
      </View>
      <ScrollView contentContainerStyle={styles.items}>
        {tabItems.map((item) => (
          <RailItem key={item.name} item={item} isActive={item === activeItem} />
        ))}
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  rail: { width: sizes.sideRail, backgroundColor: colors.ink },
  logo: { paddingVertical: spacing.xl, paddingHorizontal: spacing.md + spacing.lg },
  items: { paddingHorizontal: spacing.md, paddingBottom: spacing.lg },
  item: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg, borderRadius: radii.pill },
  activeItem: { backgroundColor: colors.teal },
});

export default SideRail;
