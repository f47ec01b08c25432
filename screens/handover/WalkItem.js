import { StyleSheet, View } from "react-native";
import Button from "../../components/common/Button.js";
import Card from "../../components/common/Card.js";
import Tag from "../../components/common/Tag.js";
import Text from "../../components/common/Text.js";
import LocalImage from "../../components/files/LocalImage.js";
import { thumbnailStyles } from "../../components/files/RemoteImage.js";
import Icon from "../../components/icons/Icon.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, layout, spacing } from "../../styles/index.js";
import { joinDetails } from "../../utils/format.js";

const UncheckedItem = ({ item: { name }, onResultChange, onEditDefect }) => {
  const { t } = useTranslation();
  return (
    <Card style={[layout.wrapRow, styles.unchecked]}>
      <Text variant="strong" style={styles.name}>
        {name}
      </Text>
      <View style={layout.tightRow}>
        <Button
          title={t("handover.defect")}
          aria-label={`${t("handover.defect")}: ${name}`}
          variant="secondary"
          onPress={onEditDefect}
        />
        <Button
          title={t("handover.ok")}
          aria-label={`${t("handover.ok")}: ${name}`}
          onPress={() => onResultChange("ok")}
        />
      </View>
    </Card>
  );
};

const OkItem = ({ item: { name }, onResultChange }) => {
  const { t } = useTranslation();
  return (
    <Card
      variant="flat"
      aria-label={t("handover.undoOk", { name })}
      style={layout.row}
      onPress={() => onResultChange(null)}
    >
      <Text style={layout.fill}>{name}</Text>
      <Icon name="checkmark-circle" />
    </Card>
  );
};

const DefectItem = ({ item: { name, note, files = [] }, onEditDefect }) => {
  const { t } = useTranslation();
  const hasNote = note.trim() !== "";
  return (
    <Card onPress={onEditDefect}>
      <View style={layout.tightRow}>
        <Text variant="strong" style={layout.fill}>
          {name}
        </Text>
        <Tag label={t("handover.defect")} tone="danger" />
      </View>
      <View style={layout.row}>
        {files.length > 0 && <LocalImage file={files[0]} style={thumbnailStyles.square} />}
        <View style={layout.fill}>
          <Text numberOfLines={3} color={hasNote ? colors.ink : colors.red}>
            {hasNote ? note : t("handover.noteRequired")}
          </Text>
          <Text variant="meta">
            {joinDetails(
              files.length > 1 && t("handover.photoCount", { total: files.length }),
              t("handover.becomesIssue"),
            )}
          </Text>
        </View>
      </View>
    </Card>
  );
};

const ITEM_COMPONENTS = { ok: OkItem, defect: DefectItem };

const WalkItem = (props) => {
  const ItemComponent = ITEM_COMPONENTS[props.item.result] ?? UncheckedItem;
  return <ItemComponent {...props} />;
};

const styles = StyleSheet.create({
  unchecked: { justifyContent: "flex-end", paddingVertical: spacing.sm + 2 },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
});

export default WalkItem;
