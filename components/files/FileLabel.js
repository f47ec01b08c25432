import { View } from "react-native";
import { useFormat } from "../../hooks/useFormat.js";
import { getFileKind } from "../../rules/files.js";
import { colors, layout } from "../../styles/index.js";
import Text from "../common/Text.js";
import Icon from "../icons/Icon.js";

/** The icon, name and size of a video or PDF. */
const FileLabel = ({ file }) => {
  const { formatBytes } = useFormat();
  const isVideo = getFileKind(file.mime) === "video";
  return (
    <View style={[layout.row, layout.shrink]}>
      <Icon
        name={isVideo ? "videocam-outline" : "document-text-outline"}
        size={28}
        color={isVideo ? colors.teal : colors.red}
      />
      <View style={layout.shrink}>
        <Text variant="strong">{file.name}</Text>
        <Text variant="meta">{formatBytes(file.bytes)}</Text>
      </View>
    </View>
  );
};

export default FileLabel;
