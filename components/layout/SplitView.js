import { StyleSheet, View } from "react-native";
import { useIsWide } from "../../hooks/useIsWide.js";
import { colors, layout, sizes } from "../../styles/index.js";
import { BackButtonContext } from "./BackButtonContext.js";

/** On a wide screen, shows `detail`, or else `placeholder`, beside its child list. */
const SplitView = ({ detail, placeholder, children }) => {
  const isWide = useIsWide();
  return (
    <View style={styles.container}>
      <View style={isWide ? styles.listPane : layout.fill}>{children}</View>
      {isWide && (
        <BackButtonContext value={false}>
          <View style={[layout.fill, !detail && layout.center]}>{detail || placeholder}</View>
        </BackButtonContext>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: "row", backgroundColor: colors.page },
  listPane: {
    width: sizes.listPane,
    maxWidth: "50%",
    borderRightWidth: 1,
    borderRightColor: colors.line,
  },
});

export default SplitView;
