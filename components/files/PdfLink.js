import { StyleSheet } from "react-native";
import { useShareDownload } from "../../services/queries/files.js";
import { sizes } from "../../styles/index.js";
import Touchable from "../common/Touchable.js";
import FileLabel from "./FileLabel.js";

/** Opens a stored PDF, `{fileKey, name, mime, bytes}`. */
const PdfLink = ({ file }) => {
  const shareDownload = useShareDownload();
  const handlePress = () =>
    shareDownload.mutate({ path: `/files/${file.fileKey}`, name: file.name, mime: file.mime });
  return (
    <Touchable disabled={shareDownload.isPending} onPress={handlePress} style={styles.link}>
      <FileLabel file={file} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, justifyContent: "center" },
});

export default PdfLink;
