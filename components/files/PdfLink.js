import { StyleSheet } from "react-native";
import { useRouter } from "../../context/RouterContext.js";
import { sizes } from "../../styles/index.js";
import { buildDocumentLink } from "../../utils/documentLinks.js";
import Touchable from "../common/Touchable.js";
import FileLabel from "./FileLabel.js";

/** Opens a stored PDF, `{fileKey, name, mime, bytes}`. */
const PdfLink = ({ file }) => {
  const { openLink } = useRouter();
  const handlePress = () => openLink(buildDocumentLink(file.fileKey, file.name));
  return (
    <Touchable onPress={handlePress} style={styles.link}>
      <FileLabel file={file} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, justifyContent: "center" },
});

export default PdfLink;
