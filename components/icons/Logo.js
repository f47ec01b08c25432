import { View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import { colors, layout } from "../../styles/index.js";
import Text from "../common/Text.js";

/** The mark and the name, for an ink background. */
const Logo = () => (
  <View style={layout.row}>
    <Svg width={28} height={25} aria-hidden>
      <Rect width={28} height={6} rx={1.5} fill={colors.amber} />
      <Rect x={3} y={8} width={6} height={17} rx={1.5} fill={colors.onInk} />
      <Rect x={19} y={8} width={6} height={17} rx={1.5} fill={colors.onInk} />
    </Svg>
    <Text variant="headline" color={colors.onInk}>
      Lintel
    </Text>
  </View>
);

export default Logo;
