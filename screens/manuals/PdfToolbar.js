import { StyleSheet, View } from "react-native";
import IconButton from "../../components/common/IconButton.js";
import Text from "../../components/common/Text.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout, sizes, spacing } from "../../styles/index.js";

const ZOOM_FACTOR = 1.4;

const PdfToolbar = ({ position: { pageNumber, pageCount }, onShowPage, onZoom }) => {
  const { t } = useTranslation();
  return (
    <View style={styles.toolbar}>
      <IconButton
        icon="remove-circle-outline"
        label={t("documents.zoomOut")}
        onPress={() => onZoom(1 / ZOOM_FACTOR)}
      />
      <IconButton
        icon="add-circle-outline"
        label={t("documents.zoomIn")}
        onPress={() => onZoom(ZOOM_FACTOR)}
      />
      <Text variant="strong" aria-live="polite" style={[layout.fill, layout.centerText]}>
        {t("documents.pagePosition", { pageNumber, pageCount })}
      </Text>
      <IconButton
        icon="chevron-up"
        label={t("documents.previousPage")}
        disabled={pageNumber === 1}
        onPress={() => onShowPage(pageNumber - 1)}
      />
      <IconButton
        icon="chevron-down"
        label={t("documents.nextPage")}
        disabled={pageNumber === pageCount}
        onPress={() => onShowPage(pageNumber + 1)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "center",
    width: "100%",
    maxWidth: sizes.sheet,
    marginVertical: -spacing.sm,
  },
});

export default PdfToolbar;
