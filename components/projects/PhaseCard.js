import { StyleSheet, View } from "react-native";
import { useRouter } from "../../context/RouterContext.js";
import { layout } from "../../styles/index.js";
import Card from "../common/Card.js";
import RemoteImage from "../files/RemoteImage.js";
import PhaseSummary from "./PhaseSummary.js";

const PREVIEW_PHOTO_COUNT = 3;

const PhaseCard = ({ phase }) => {
  const { openLink } = useRouter();
  const isDone = phase.status === "done";
  return (
    <Card variant={isDone ? "flat" : "raised"} onPress={() => openLink(`/phases/${phase.id}`)}>
      <PhaseSummary phase={phase} />
      {phase.photos.length > 0 && (
        <View style={layout.tightRow}>
          {phase.photos.slice(0, PREVIEW_PHOTO_COUNT).map((photo) => (
            <RemoteImage
              key={photo.id}
              fileKey={photo.fileKey}
              style={isDone ? styles.smallPhoto : styles.photo}
            />
          ))}
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  photo: { width: "33%", flexShrink: 1, aspectRatio: 5 / 4 },
  smallPhoto: { width: 50, height: 40 },
});

export default PhaseCard;
