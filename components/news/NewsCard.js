import { StyleSheet, View } from "react-native";
import { useRouter } from "../../context/RouterContext.js";
import { useFormat } from "../../hooks/useFormat.js";
import { colors, layout, spacing } from "../../styles/index.js";
import { joinDetails } from "../../utils/format.js";
import Card from "../common/Card.js";
import Text from "../common/Text.js";
import RemoteImage from "../files/RemoteImage.js";

const EXCERPT_LENGTH = 300;

const NewsCard = ({ newsItem: { id, title, body, imageKey, projectName, publishedAt } }) => {
  const { formatDate } = useFormat();
  const { openLink } = useRouter();
  const details = joinDetails(projectName, formatDate(publishedAt));
  return (
    <Card
      aria-label={joinDetails(title, details)}
      style={styles.card}
      onPress={() => openLink(`/news/${id}`)}
    >
      <View style={[layout.tightStack, layout.fill]}>
        <Text variant="meta">{details}</Text>
        <Text variant="cardTitle">{title}</Text>
        <Text color={colors.muted} numberOfLines={3}>
          {body.slice(0, EXCERPT_LENGTH).replace(/\s+/g, " ")}
        </Text>
      </View>
      {imageKey && <RemoteImage fileKey={imageKey} style={styles.image} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "flex-start", gap: spacing.md },
  // A thumbnail is 480 pixels wide, and blurs at the full width of a phone.
  image: { width: "30%", maxWidth: 120, aspectRatio: 1 },
});

export default NewsCard;
