import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { Line, Path } from "react-native-svg";
import { SIGNATURE_SIZE } from "../../rules/handover.js";
import { MAX_SIGNATURE_LENGTH } from "../../rules/handoverSchemas.js";
import { colors, layout, radii, sizes } from "../../styles/index.js";
import Button from "../common/Button.js";
import Text from "../common/Text.js";

const { width: WIDTH, height: HEIGHT } = SIGNATURE_SIZE;
const BASELINE = { x1: 40, x2: WIDTH - 40, y1: HEIGHT - 70, y2: HEIGHT - 70 };

const clampCoordinate = (value, max) => Math.min(max, Math.max(0, Math.round(value)));

/** `value` is an SVG path in SIGNATURE_SIZE coordinates. `onChange` is called after each stroke. */
const SignaturePad = ({ signerName, value, onChange }) => {
  const { t } = useTranslation();
  const [scale, setScale] = useState(1);
  const [visibleStroke, setVisibleStroke] = useState("");
  // Touch events can arrive faster than renders, so the complete stroke is kept in a ref.
  const strokeRef = useRef("");

  const updateStroke = (stroke) => {
    strokeRef.current = stroke;
    setVisibleStroke(stroke);
  };

  const appendPoint = ({ x, y }) => {
    const point = `${clampCoordinate(x * scale, WIDTH)} ${clampCoordinate(y * scale, HEIGHT)}`;
    const stroke = `${strokeRef.current || `M${point}`}L${point}`;
    if (value.length + stroke.length <= MAX_SIGNATURE_LENGTH) updateStroke(stroke);
  };

  const commitStroke = () => {
    onChange(value + strokeRef.current);
    updateStroke("");
  };

  // With no minimum distance the gesture activates before the enclosing ScrollView can.
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(appendPoint)
    .onUpdate(appendPoint)
    .onFinalize(commitStroke);

  return (
    <View style={styles.container}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t("handover.signatureOf", { name: signerName })}
          collapsable={false}
          onLayout={({ nativeEvent }) => setScale(WIDTH / nativeEvent.layout.width)}
          style={styles.pad}
        >
          <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`} pointerEvents="none">
            <Line {...BASELINE} stroke={colors.line} strokeWidth={3} />
            <Path
              d={value + visibleStroke}
              fill="none"
              stroke={colors.ink}
              strokeWidth={4}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        </View>
      </GestureDetector>
      <View style={layout.row}>
        <Text variant="strong" style={layout.fill}>
          {signerName}
        </Text>
        <Button
          title={t("handover.clearSignature")}
          variant="plain"
          disabled={!value}
          onPress={() => onChange("")}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { width: "100%", maxWidth: sizes.sheet, alignSelf: "center" },
  pad: {
    aspectRatio: WIDTH / HEIGHT,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.card,
  },
});

export default SignaturePad;
