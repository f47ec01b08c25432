import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "../../styles/index.js";
import { useHeaderColors } from "./Header.js";

/** Continues the header behind the first card of a screen, so that the card overlaps it. */
const HeroBackdrop = () => (
  <View style={[styles.backdrop, { backgroundColor: useHeaderColors().background }]} />
);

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
