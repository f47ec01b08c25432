import { StyleSheet, View } from "react-native";
import Card from "../../components/common/Card.js";
import ProgressBar from "../../components/common/ProgressBar.js";
import Text from "../../components/common/Text.js";
import RemoteImage from "../../components/files/RemoteImage.js";
import Icon from "../../components/icons/Icon.js";
import { useRouter } from "../../context/RouterContext.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout, spacing } from "../../styles/index.js";
import PhaseStatusTag from "./PhaseStatusTag.js";

const PREVIEW_PHOTO_COUNT = 3;
const SMALL_PHOTO_SIZE = 36;

const renderPhotos = (photos, style) =>
  photos
    .slice(0, PREVIEW_PHOTO_COUNT)
    .map((photo) => <RemoteImage key={photo.id} fileKey={photo.fileKey} style={style} />);

/** Only a phase in progress has a bar. A done phase has small photos beside its dates. */
const PhaseCard = ({ phase }) => {
  const { t } = useTranslation();
  const { formatDate, formatDateRange } = useFormat();
  const { openLink } = useRouter();
  const { name, status, percent, plannedStart, plannedEnd, actualEnd, photos } = phase;
  const isDone = status === "done";
  const isInProgress = status === "in_progress";
  const percentText = <Text variant="strong">{t("common.percent", { percent })}</Text>;

  return (
    <Card variant={isDone ? "flat" : "raised"} onPress={() => openLink(`/phases/${phase.id}`)}>
      <View style={layout.wrapRow}>
        <Text variant={isInProgress ? "cardTitle" : "strong"} style={styles.name}>
          {name}
        </Text>
        <View style={layout.tightRow}>
          {!isInProgress && percentText}
          <PhaseStatusTag status={status} />
          {isDone && <Icon name="checkmark-circle" />}
        </View>
      </View>
      {isInProgress && (
        <View style={layout.row}>
          <ProgressBar percent={percent} label={name} style={layout.fill} />
          {percentText}
        </View>
      )}
      <View style={layout.tightRow}>
        <Text variant="meta" style={layout.shrink}>
          {`${t("phases.planned")}: ${formatDateRange(plannedStart, plannedEnd)}`}
          {actualEnd && `\n${t("phases.finished")}: ${formatDate(actualEnd)}`}
        </Text>
        {isDone && (
          <View style={styles.smallPhotos}>{renderPhotos(photos, styles.smallPhoto)}</View>
        )}
      </View>
      {!isDone && photos.length > 0 && (
        <View style={layout.tightRow}>{renderPhotos(photos, styles.photo)}</View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  name: { flexGrow: 1, flexShrink: 1 },
  photo: { width: "33%", flexShrink: 1, aspectRatio: 5 / 4 },
  // A photo that does not fit wraps into a second row, which is clipped.
  smallPhotos: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    gap: spacing.xs,
    minWidth: SMALL_PHOTO_SIZE,
    height: SMALL_PHOTO_SIZE,
    overflow: "hidden",
  },
  smallPhoto: { width: SMALL_PHOTO_SIZE, height: SMALL_PHOTO_SIZE },
});

export default PhaseCard;
