import { StyleSheet } from "react-native";
import { useFileSource } from "../../services/queries/files.js";
import { colors, radii, sizes } from "../../styles/index.js";
import CachedImage from "./CachedImage.js";

/** A stored picture. Lists use the default `variant`, "thumbnail"; viewers use "original". */
const RemoteImage = ({ fileKey, variant = "thumbnail", label = "", style, ...props }) => (
  <CachedImage
    source={useFileSource(fileKey, variant)}
    recyclingKey={fileKey}
    accessibilityLabel={label}
    style={[variant === "thumbnail" && thumbnailStyles.image, style]}
    {...props}
  />
);

export const thumbnailStyles = StyleSheet.create({
  image: { borderRadius: radii.input, backgroundColor: colors.line },
  square: { width: sizes.thumbnail, height: sizes.thumbnail },
});

export default RemoteImage;
