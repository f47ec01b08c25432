import { StyleSheet, View } from "react-native";
import { useTranslation } from "../../hooks/useTranslation.js";
import { getFileKind } from "../../rules/files.js";
import { colors, layout, radii, sizes, spacing } from "../../styles/index.js";
import Touchable from "../common/Touchable.js";
import Icon from "../icons/Icon.js";
import FileLabel from "./FileLabel.js";
import LocalImage from "./LocalImage.js";
import { thumbnailStyles } from "./RemoteImage.js";

/** Files that have not been sent yet. With `onChange` each can be removed. */
const LocalFileList = ({ files, onChange }) => {
  const { t } = useTranslation();
  if (files.length === 0) return null;

  return (
    <View style={[layout.wrapRow, styles.list]}>
      {files.map((file) => {
        const isImage = getFileKind(file.mime) === "image";
        return (
          <View key={file.id} style={!isImage && styles.document}>
            {isImage ? (
              <LocalImage file={file} style={thumbnailStyles.square} />
            ) : (
              <FileLabel file={file} />
            )}
            {onChange && (
              <Touchable
                aria-label={t("files.remove", { name: file.name })}
                onPress={() => onChange(files.filter(({ id }) => id !== file.id))}
                style={[styles.removeButton, isImage ? styles.corner : layout.center]}
              >
                <View style={styles.disc}>
                  <Icon name="close" size={16} color={colors.onInk} />
                </View>
              </Touchable>
            )}
          </View>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { marginBottom: spacing.xs },
  document: {
    flexDirection: "row",
    alignItems: "center",
    maxWidth: "100%",
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.input,
    backgroundColor: colors.card,
  },
  removeButton: { width: sizes.touchTarget, height: sizes.touchTarget },
  corner: { position: "absolute", top: 0, right: 0, alignItems: "flex-end", padding: spacing.xs },
  disc: { padding: 3, borderRadius: radii.pill, backgroundColor: colors.ink },
});

export default LocalFileList;
