import { StyleSheet, View } from "react-native";
import TextField from "../../components/common/TextField.js";
import LocalFileList from "../../components/files/LocalFileList.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { MAX_CAPTION_LENGTH } from "../../rules/phases.js";
import { layout, spacing } from "../../styles/index.js";

/** Local photos, each with an editable `caption`. */
const NewPhotoList = ({ files, onChange }) => {
  const { t } = useTranslation();
  return files.map((file) => (
    <View key={file.id} style={[layout.tightRow, styles.row]}>
      <LocalFileList
        files={[file]}
        onChange={() => onChange(files.filter((other) => other !== file))}
      />
      <TextField
        label={t("phases.caption")}
        maxLength={MAX_CAPTION_LENGTH}
        value={file.caption}
        onChange={(caption) =>
          onChange(files.map((other) => (other === file ? { ...file, caption } : other)))
        }
        style={layout.fill}
      />
    </View>
  ));
};

const styles = StyleSheet.create({ row: { marginBottom: spacing.sm } });

export default NewPhotoList;
