import { useVideoPlayer, VideoView } from "expo-video";
import { useCallback, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDevice } from "../../context/DeviceContext.js";
import { useResource } from "../../hooks/useResource.js";
import { useFileSource } from "../../services/queries/files.js";
import { colors, layout, radii, spacing } from "../../styles/index.js";
import { getErrorMessage } from "../../utils/errors.js";
import Spinner from "../common/Spinner.js";
import Text from "../common/Text.js";
import Touchable from "../common/Touchable.js";
import Icon from "../icons/Icon.js";

const PlayPrompt = ({ icon, label, message, onPress }) => (
  <Touchable aria-label={label} onPress={onPress} style={[layout.center, styles.prompt]}>
    <Icon name={icon} size={56} color={colors.onInk} />
    <Text variant="meta" color={colors.onInkMuted} numberOfLines={2} style={layout.centerText}>
      {message}
    </Text>
  </Touchable>
);

const ActiveVideo = ({ source }) => {
  const player = useVideoPlayer(source);
  useEffect(() => {
    player.play();
  }, [player]);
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
  const { t } = useTranslation();
  const device = useDevice();
  const source = useFileSource(fileKey);
  const { resource, error } = useResource(
    useCallback(() => device.openVideoSource(source), [device, source]),
  );
  if (error) {
    return (
      <PlayPrompt
        icon="refresh-circle"
        label={t("common.retry")}
        message={getErrorMessage(error, t)}
        onPress={onRetry}
      />
    );
  }
  return resource ? <ActiveVideo source={resource.source} /> : <Spinner color={colors.onInk} />;
};

/** Plays a stored video in place. Nothing is downloaded until the user presses play. */
const VideoPlayer = ({ file }) => {
  const { t } = useTranslation();
  const [attemptCount, setAttemptCount] = useState(0);
  const startAttempt = () => setAttemptCount(attemptCount + 1);
  return (
    <View style={styles.frame}>
      {attemptCount === 0 ? (
        <PlayPrompt
          icon="play-circle"
          label={t("files.play", { name: file.name })}
          message={file.name}
          onPress={startAttempt}
        />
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
  video: { width: "100%", height: "100%" },
});

export default VideoPlayer;
