import { StyleSheet, View } from "react-native";
import { useIsOnline } from "../../context/SyncContext.js";
import { sizes, spacing } from "../../styles/index.js";
import { useHeaderColors } from "./Header.js";

/**
 * Continues the header behind the first card of a screen, so that the card overlaps it.
 * Offline, OfflineStrip is between the two, and the backdrop is an empty row above the card.
 */
const HeroBackdrop = () => {
  const backgroundColor = useHeaderColors().background;
  return <View style={useIsOnline() && [styles.backdrop, { backgroundColor }]} />;
};

const styles = StyleSheet.create({
  backdrop: {
    position: "absolute",
    top: -spacing.xs,
    left: -spacing.lg,
    right: -spacing.lg,
    height: sizes.heroOverlap,
  },
});

export default HeroBackdrop;
