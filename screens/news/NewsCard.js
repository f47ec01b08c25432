import { StyleSheet, View } from "react-native";
import Card from "../../components/common/Card.js";
import Text from "../../components/common/Text.js";
import RemoteImage, { thumbnailStyles } from "../../components/files/RemoteImage.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useIsWide } from "../../hooks/useIsWide.js";
import { colors, layout, spacing } from "../../styles/index.js";
import { joinDetails } from "../../utils/format.js";

const EXCERPT_LENGTH = 300;

const NewsCard = ({ newsItem: { title, body, imageKey, projectName, publishedAt }, onPress }) => {
  const { formatDate } = useFormat();
  const isWide = useIsWide();
  const details = joinDetails(projectName, formatDate(publishedAt));
  return (
    <Card
      aria-label={joinDetails(title, details)}
      style={isWide ? styles.wideCard : layout.stack}
      onPress={onPress}
    >
      {imageKey && (
        <RemoteImage
          fileKey={imageKey}
          style={[thumbnailStyles.image, styles.image, isWide && styles.wideImage]}
        />
      )}
      <View style={[layout.tightStack, isWide && layout.fill]}>
        <Text variant="meta">{details}</Text>
        <Text variant="cardTitle">{title}</Text>
        <Text color={colors.muted} numberOfLines={3}>
          {body.slice(0, EXCERPT_LENGTH).replace(/\s+/g, " ")}
        </Text>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  wideCard: { flexDirection: "row", alignItems: "flex-start", gap: spacing.lg },
  image: { width: "100%", aspectRatio: 3 / 2 },
  wideImage: { width: 200 },
});

export default NewsCard;
