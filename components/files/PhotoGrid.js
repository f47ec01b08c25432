import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout } from "../../styles/index.js";
import Text from "../common/Text.js";
import Touchable from "../common/Touchable.js";
import GalleryModal from "./GalleryModal.js";
import RemoteImage, { thumbnailStyles } from "./RemoteImage.js";

/** Thumbnails of `photos`, `{fileKey, caption?}`, that open the gallery. */
const PhotoGrid = ({ photos, isLarge }) => {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState(null);
  return (
    <View style={[layout.wrapRow, styles.grid]}>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.fileKey}
          aria-label={
            photo.caption || t("files.photoPosition", { position: index + 1, total: photos.length })
          }
          onPress={() => setOpenIndex(index)}
          style={isLarge && [layout.tightStack, styles.largeCell]}
        >
          <RemoteImage
            fileKey={photo.fileKey}
            style={isLarge ? styles.largeImage : thumbnailStyles.square}
          />
          {isLarge && Boolean(photo.caption) && <Text variant="meta">{photo.caption}</Text>}
        </Touchable>
      ))}
      {openIndex !== null && (
        <GalleryModal photos={photos} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { alignItems: "flex-start" },
  // Two columns on a phone, and three in the reading column of a wide screen.
  largeCell: { width: "48.5%", maxWidth: 232 },
  largeImage: { width: "100%", aspectRatio: 4 / 3 },
});

export default PhotoGrid;
