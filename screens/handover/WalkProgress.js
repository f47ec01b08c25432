import { View } from "react-native";
import Card from "../../components/common/Card.js";
import ProgressBar from "../../components/common/ProgressBar.js";
import Text from "../../components/common/Text.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, layout } from "../../styles/index.js";

const WalkProgress = ({ walk: { rooms, stepIndex }, steps }) => {
  const { t } = useTranslation();
  const { name, roomIndex } = steps[stepIndex];
  const isRoom = name === "room";
  return (
    <Card>
      <View style={layout.row}>
        <Text variant="title" role="heading" aria-level={2} color={colors.teal} style={layout.fill}>
          {isRoom ? rooms[roomIndex].name : t(`handover.steps.${name}`)}
        </Text>
        <Text variant="meta">
          {isRoom
            ? t("handover.roomPosition", { position: roomIndex + 1, total: rooms.length })
            : t("handover.stepsLeft", { count: steps.length - stepIndex - 1 })}
        </Text>
      </View>
      <ProgressBar percent={(100 * (stepIndex + 1)) / steps.length} label={t("handover.title")} />
    </Card>
  );
};

export default WalkProgress;
