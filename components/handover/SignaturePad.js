import { useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { Line, Path } from "react-native-svg";
import { useTranslation } from "../../hooks/useTranslation.js";
import { SIGNATURE_SIZE } from "../../rules/handover.js";
import { MAX_SIGNATURE_LENGTH } from "../../rules/handoverSchemas.js";
import { colors, layout, radii, sizes } from "../../styles/index.js";
import Button from "../common/Button.js";
import Text from "../common/Text.js";

const { width: WIDTH, height: HEIGHT } = SIGNATURE_SIZE;
const BASELINE = { x1: 40, x2: WIDTH - 40, y1: HEIGHT - 70, y2: HEIGHT - 70 };

const clampCoordinate = (value, max) => Math.min(max, Math.max(0, Math.round(value)));

/**
 * Draws an SVG path in SIGNATURE_SIZE coordinates, starting from `value`. The path is local state
 * during a stroke, and `onChange` gets it when the stroke ends. Remount the pad to reset it.
 */
const SignaturePad = ({ signerName, value, onChange }) => {
  const { t } = useTranslation();
  const [scale, setScale] = useState(1);
  const [path, setPath] = useState(value);
  const [isDrawing, setIsDrawing] = useState(false);
  const commitPath = useEffectEvent((newPath) => {
    if (newPath !== value) onChange(newPath);
  });

  useEffect(() => {
    if (!isDrawing) commitPath(path);
  }, [isDrawing, path]);

  const formatPoint = ({ x, y }) =>
    `${clampCoordinate(x * scale, WIDTH)} ${clampCoordinate(y * scale, HEIGHT)}`;

  const appendCommands = (commands) =>
    setPath((current) =>
      current.length + commands.length <= MAX_SIGNATURE_LENGTH ? current + commands : current,
    );

  const handleBegin = (event) => {
    setIsDrawing(true);
    // The zero-length segment draws a tap as a dot.
    appendCommands(`M${formatPoint(event)}L${formatPoint(event)}`);
  };

  // With no minimum distance the gesture activates before the enclosing ScrollView can.
  const gesture = Gesture.Pan()
    .withTestId("signature")
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(handleBegin)
    .onUpdate((event) => appendCommands(`L${formatPoint(event)}`))
    .onFinalize(() => setIsDrawing(false));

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
              d={path}
              fill="none"
              stroke={colors.ink}
              strokeWidth={4}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
          {!path && (
            <Text variant="meta" style={styles.hint}>
              {t("handover.signHere")}
            </Text>
          )}
        </View>
      </GestureDetector>
      <View style={layout.row}>
        <Text variant="strong" style={layout.fill}>
          {signerName}
        </Text>
        <Button
          title={t("handover.clearSignature")}
          variant="plain"
          disabled={!path}
          onPress={() => setPath("")}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { width: "100%", maxWidth: sizes.sheet, alignSelf: "center" },
  hint: { position: "absolute", bottom: "7%", alignSelf: "center", pointerEvents: "none" },
  pad: {
    aspectRatio: WIDTH / HEIGHT,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.card,
  },
});

export default SignaturePad;
