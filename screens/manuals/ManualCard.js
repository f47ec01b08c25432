import { StyleSheet, View } from "react-native";
import Card from "../../components/common/Card.js";
import IconButton from "../../components/common/IconButton.js";
import Text from "../../components/common/Text.js";
import Touchable from "../../components/common/Touchable.js";
import Icon from "../../components/icons/Icon.js";
import { useRouter } from "../../context/RouterContext.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, layout, radii, sizes } from "../../styles/index.js";
import { buildDocumentLink } from "../../utils/documentLinks.js";
import { joinDetails } from "../../utils/format.js";

/** With `onEdit` the card has an edit button. */
const ManualCard = ({ manual, onEdit }) => {
  const { t } = useTranslation();
  const { formatBytes, formatDate } = useFormat();
  const { openLink } = useRouter();
  const { title, fileKey, isKept } = manual;
  return (
    <Card style={layout.tightRow}>
      <Touchable
        onPress={() => openLink(buildDocumentLink(fileKey, title, { shouldKeep: true }))}
        style={[layout.row, layout.fill]}
      >
        <View style={[layout.center, styles.cover]}>
          <Icon name="document-text-outline" size={26} />
        </View>
        <View style={layout.fill}>
          <Text variant="cardTitle">{title}</Text>
          <Text variant="meta">
            {joinDetails(formatBytes(manual.bytes), formatDate(manual.uploadedAt))}
          </Text>
          {isKept && (
            <Text variant="metaStrong" color={colors.teal}>
              {t("documents.kept")}
            </Text>
          )}
        </View>
        {!onEdit && (
          <Icon
            name={isKept ? "checkmark-circle" : "cloud-download-outline"}
            color={isKept ? colors.teal : colors.muted}
          />
        )}
      </Touchable>
      {onEdit && (
        <IconButton
          icon="create-outline"
          label={t("common.editItem", { name: title })}
          onPress={onEdit}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  cover: {
    width: sizes.touchTarget,
    aspectRatio: 0.8,
    borderRadius: radii.input,
    backgroundColor: colors.tealTint,
  },
});

export default ManualCard;
