import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getFileKind } from "../../rules/files.js";
import { colors, layout, radii, spacing } from "../../styles/index.js";
import IconButton from "../common/IconButton.js";
import FileLabel from "./FileLabel.js";
import LocalImage from "./LocalImage.js";
import { thumbnailStyles } from "./RemoteImage.js";

/** Files that have not been sent yet. With `onChange` each can be removed. */
const LocalFileList = ({ files, onChange }) => {
  const { t } = useTranslation();
  if (files.length === 0) return null;

  return (
    <View style={layout.wrapRow}>
      {files.map((file) => {
        const isImage = getFileKind(file.mime) === "image";
        return (
          <View key={file.id} style={[styles.item, !isImage && styles.documentItem]}>
            {isImage ? (
              <LocalImage file={file} style={thumbnailStyles.square} />
            ) : (
              <FileLabel file={file} />
            )}
            {onChange && (
              <IconButton
                icon="close-circle-outline"
                color={colors.muted}
                label={t("files.remove", { name: file.name })}
                onPress={() => onChange(files.filter(({ id }) => id !== file.id))}
              />
            )}
          </View>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  item: {
    flexDirection: "row",
    alignItems: "center",
    maxWidth: "100%",
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.input,
    backgroundColor: colors.card,
  },
  documentItem: { paddingVertical: spacing.xs, paddingHorizontal: spacing.sm },
});

export default LocalFileList;
