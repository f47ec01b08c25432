import { StyleSheet, View } from "react-native";
import { colors, layout, spacing } from "../../styles/index.js";
import Icon from "../icons/Icon.js";
import Card from "./Card.js";
import Text from "./Text.js";

/** A one-row card: an `icon`, a title over a subtitle, then `trailing` or a chevron. */
const RowCard = ({ icon, title, subtitle, trailing, style, ...props }) => (
  <Card style={[layout.row, styles.card, style]} {...props}>
    {icon && <Icon name={icon} />}
    <View style={layout.fill}>
      <Text variant="strong">{title}</Text>
      {Boolean(subtitle) && <Text variant="meta">{subtitle}</Text>}
    </View>
    {trailing || (props.onPress && <Icon name="chevron-forward" size={18} color={colors.muted} />)}
  </Card>
);

const styles = StyleSheet.create({ card: { minHeight: 58, paddingVertical: spacing.sm + 2 } });

export default RowCard;
