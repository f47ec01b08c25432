import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormat } from "../../hooks/useFormat.js";
import { layout } from "../../styles/index.js";
import { joinDetails } from "../../utils/format.js";
import ProgressBar from "../common/ProgressBar.js";
import Tag from "../common/Tag.js";
import Text from "../common/Text.js";
import Icon from "../icons/Icon.js";

const STATUS_TONES = { not_started: "neutral", in_progress: "warning", done: "success" };

/** A phase's name, status, percent and dates. Only a phase in progress has a bar. */
const PhaseSummary = ({ phase }) => {
  const { t } = useTranslation();
  const { formatShortDate } = useFormat();
  const { name, status, percent, plannedStart, plannedEnd, actualEnd } = phase;
  const isInProgress = status === "in_progress";
  const percentText = <Text variant="strong">{t("common.percent", { percent })}</Text>;

  return (
    <View style={layout.tightStack}>
      <View style={layout.tightRow}>
        <Text variant={isInProgress ? "cardTitle" : "strong"} style={layout.fill}>
          {name}
        </Text>
        {!isInProgress && percentText}
        <Tag label={t(`phaseStatuses.${status}`)} tone={STATUS_TONES[status]} />
        {status === "done" && <Icon name="checkmark-circle" />}
      </View>
      {isInProgress && (
        <View style={layout.row}>
          <ProgressBar percent={percent} label={name} style={layout.fill} />
          {percentText}
        </View>
      )}
      <Text variant="meta">
        {joinDetails(
          t("phases.planned", {
            start: formatShortDate(plannedStart),
            end: formatShortDate(plannedEnd),
          }),
          actualEnd && t("phases.finished", { date: formatShortDate(actualEnd) }),
        )}
      </Text>
    </View>
  );
};

export default PhaseSummary;
