import { View } from "react-native";
import { colors, layout, radii, sizes } from "../../styles/index.js";
import { getInitials } from "../../utils/format.js";
import Text from "./Text.js";

const Avatar = ({ name, size = sizes.touchTarget, color = colors.blue }) => (
  <View
    aria-hidden
    style={[
      layout.center,
      { width: size, height: size, borderRadius: radii.pill, backgroundColor: color },
    ]}
  >
    <Text
      variant={size < sizes.touchTarget ? "strong" : "cardTitle"}
      color={colors.onInk}
      allowFontScaling={false}
    >
      {getInitials(name)}
    </Text>
  </View>
);

export default Avatar;
