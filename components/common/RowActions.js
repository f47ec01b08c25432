import { StyleSheet, View } from "react-native";
import { useTranslation } from "../../hooks/useTranslation.js";
import IconButton from "./IconButton.js";

/** Move up, move down and edit, for the row at `index` of an ordered list. `onMove(toIndex)`. */
const RowActions = ({ name, index, rowCount, isMoving = false, onMove, onEdit }) => {
  const { t } = useTranslation();
  return (
    <View style={styles.actions}>
      <IconButton
        icon="arrow-up"
        size={20}
        label={t("common.moveUp", { name })}
        disabled={index === 0 || isMoving}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        icon="arrow-down"
        size={20}
        label={t("common.moveDown", { name })}
        disabled={index === rowCount - 1 || isMoving}
        onPress={() => onMove(index + 1)}
      />
      <IconButton icon="create-outline" label={t("common.editItem", { name })} onPress={onEdit} />
    </View>
  );
};

const styles = StyleSheet.create({ actions: { flexDirection: "row" } });

export default RowActions;
