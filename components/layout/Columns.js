import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { useIsWide } from "../../hooks/useIsWide.js";
import { layout, spacing } from "../../styles/index.js";

/** Shows each child as an equal column on a wide screen, and stacks them on a phone. */
const Columns = ({ children }) => {
  const isWide = useIsWide();
  return (
    <View style={isWide ? styles.columns : layout.stack}>
      {Children.map(
        children,
        (child) => child && <View style={[layout.stack, isWide && layout.fill]}>{child}</View>,
      )}
    </View>
  );
};

const styles = StyleSheet.create({ columns: { flexDirection: "row", gap: spacing.xl } });

export default Columns;
