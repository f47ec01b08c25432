import { memo } from "react";
import { Animated, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Badge from "../components/common/Badge.js";
import Text from "../components/common/Text.js";
import Touchable from "../components/common/Touchable.js";
import Icon from "../components/icons/Icon.js";
import { useRouter } from "../context/RouterContext.js";
import { useMenuItem } from "../hooks/useMenuItem.js";
import { useAnimatedNumber } from "../hooks/useAnimatedNumber.js";
import { colors, spacing } from "../styles/index.js";

const MARKER_WIDTH = 36;

const BottomTab = ({ item, isActive }) => {
  const { label, badgeCount, touchableProps } = useMenuItem(item);
  const color = isActive ? colors.ink : colors.muted;
  return (
    <Touchable role="tab" aria-selected={isActive} style={styles.tab} {...touchableProps}>
      <Icon name={item.icon} size={24} color={color} />
      <Badge count={badgeCount} style={styles.badge} />
      <Text
        variant={isActive ? "metaStrong" : "meta"}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </Touchable>
  );
};

const BottomBar = ({ activeName }) => {
  const { tabItems } = useRouter();
  const insets = useSafeAreaInsets();
  const tabWidth = useWindowDimensions().width / tabItems.length;
  const activeIndex = tabItems.findIndex((item) => item.name === activeName);
  const translateX = useAnimatedNumber(tabWidth * (activeIndex + 0.5) - MARKER_WIDTH / 2);

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <Animated.View style={[styles.marker, { transform: [{ translateX }] }]} />
      {tabItems.map((item, index) => (
        <BottomTab key={item.name} item={item} isActive={index === activeIndex} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.card,
  },
  marker: {
    position: "absolute",
    width: MARKER_WIDTH,
    height: spacing.xs,
    borderBottomLeftRadius: spacing.xs,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.ink,
  },
  tab: { flex: 1, alignItems: "center", paddingTop: spacing.sm + 2, paddingBottom: spacing.sm },
  badge: { position: "absolute", top: spacing.xs + 2, left: "50%", marginLeft: spacing.xs + 2 },
});

export default memo(BottomBar);
