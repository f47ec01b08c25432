import { StyleSheet, View } from "react-native";
import { colors, layout, spacing } from "../../styles/index.js";
import Card from "../common/Card.js";
import Text from "../common/Text.js";
import Icon from "../icons/Icon.js";

/** A pressable notification inside the page. `text1` is its title and `text2` its body. */
const BannerToast = ({ text1, text2, isVisible, onPress, style }) => (
  <View role="status" aria-live="polite" aria-hidden={!isVisible} style={style}>
    <Card
      aria-label={`${text1}. ${text2}`}
      disabled={!isVisible}
      style={[layout.row, styles.card]}
      onPress={onPress}
    >
      <Icon name="notifications" />
      <View aria-hidden style={layout.shrink}>
        <Text variant="strong" numberOfLines={2}>
          {text1}
        </Text>
        <Text numberOfLines={2}>{text2}</Text>
      </View>
    </Card>
  </View>
);

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md, borderColor: colors.teal },
});

export default BannerToast;
