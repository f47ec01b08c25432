import { useEvent } from "expo";
import { useVideoPlayer, VideoView } from "expo-video";
import { useCallback, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDevice } from "../../context/DeviceContext.js";
import { useResource } from "../../hooks/useResource.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { useFileSource } from "../../services/queries/files.js";
import { colors, layout, radii, spacing } from "../../styles/index.js";
import { AppError, getErrorMessage } from "../../utils/errors.js";
import Spinner from "../common/Spinner.js";
import Tag from "../common/Tag.js";
import Text from "../common/Text.js";
import Touchable from "../common/Touchable.js";
import Icon from "../icons/Icon.js";
import RemoteImage from "./RemoteImage.js";

const PlayPrompt = ({ icon, label, message, onPress }) => (
  <Touchable aria-label={label} onPress={onPress} style={[layout.center, styles.prompt]}>
    <Icon name={icon} size={56} color={colors.onInk} />
    <Text variant="meta" color={colors.onInkMuted} numberOfLines={2} style={layout.centerText}>
      {message}
    </Text>
  </Touchable>
);

const formatDuration = (seconds) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;

/** A video whose sender could not decode it has no poster or duration, and shows its name. */
const VideoPoster = ({ file, onPress }) => {
  const { t } = useTranslation();
  const label = t("files.play", { name: file.name });
  if (!file.durationSeconds) {
    return <PlayPrompt icon="play-circle" label={label} message={file.name} onPress={onPress} />;
  }
  return (
    <Touchable aria-label={label} onPress={onPress} style={[layout.center, layout.fill]}>
      <RemoteImage fileKey={file.fileKey} style={StyleSheet.absoluteFill} />
      <View style={styles.playIcon}>
        <Icon name="play" size={28} color={colors.ink} />
      </View>
      <View style={styles.duration}>
        <Tag tone="neutral" label={formatDuration(file.durationSeconds)} />
      </View>
    </Touchable>
  );
};

const RetryPrompt = ({ error, onRetry }) => {
  const { t } = useTranslation();
  return (
    <PlayPrompt
      icon="refresh-circle"
      label={t("common.retry")}
      message={getErrorMessage(error, t)}
      onPress={onRetry}
    />
  );
};

const ActiveVideo = ({ source, onRetry }) => {
  const player = useVideoPlayer(source);
  const hasFailed = useEvent(player, "statusChange")?.status === "error";
  useEffect(() => {
    player.play();
  }, [player]);
  if (hasFailed) return <RetryPrompt error={new AppError("video_failed")} onRetry={onRetry} />;
  return (
    <VideoView
      player={player}
      nativeControls
      playsInline
      contentFit="contain"
      style={styles.video}
    />
  );
};

const VideoLoader = ({ fileKey, onRetry }) => {
  const device = useDevice();
  const source = useFileSource(fileKey);
  const { resource, error } = useResource(
    useCallback(() => device.openVideoSource(source), [device, source]),
  );
  if (error) return <RetryPrompt error={error} onRetry={onRetry} />;
  if (!resource) return <Spinner color={colors.onInk} />;
  return <ActiveVideo source={resource.source} onRetry={onRetry} />;
};

/** Plays a stored video in place. Nothing is downloaded until the user presses play. */
const VideoPlayer = ({ file }) => {
  const [attemptCount, setAttemptCount] = useState(0);
  const startAttempt = () => setAttemptCount(attemptCount + 1);
  return (
    <View style={styles.frame}>
      {attemptCount === 0 ? (
        <VideoPoster file={file} onPress={startAttempt} />
      ) : (
        <VideoLoader key={attemptCount} fileKey={file.fileKey} onRetry={startAttempt} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    width: 280,
    maxWidth: "100%",
    aspectRatio: 3 / 2,
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.input,
    backgroundColor: colors.ink,
  },
  prompt: { flex: 1, padding: spacing.md },
  playIcon: { padding: spacing.md, borderRadius: radii.pill, backgroundColor: colors.card },
  duration: { position: "absolute", left: spacing.sm, bottom: spacing.sm },
  video: { width: "100%", height: "100%" },
});

export default VideoPlayer;
