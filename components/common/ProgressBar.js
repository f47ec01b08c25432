import { View } from "react-native";
import Bar from "react-native-progress/Bar";
import { colors } from "../../styles/index.js";

const ProgressBar = ({ percent, label, color = colors.teal, height = 10, style }) => (
  <View
    accessible
    role="progressbar"
    aria-label={label}
    aria-valuemin={0}
    aria-valuemax={100}
    aria-valuenow={Math.round(percent)}
    style={style}
  >
    <Bar
      progress={percent / 100}
      width={null}
      height={height}
      borderRadius={height / 2}
      borderWidth={0}
      color={color}
      unfilledColor={colors.line}
      animated={false}
    />
  </View>
);

export default ProgressBar;
