import { StyleSheet } from "react-native";
import { useModal } from "../../hooks/useModal.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import Touchable from "../common/Touchable.js";
import GalleryModal from "./GalleryModal.js";
import RemoteImage, { thumbnailStyles } from "./RemoteImage.js";

/** One stored picture, sized by `style`, that opens full screen. */
const ExpandablePhoto = ({ fileKey, name, variant, style }) => {
  const { t } = useTranslation();
  const gallery = useModal();
  return (
    <>
      <Touchable aria-label={t("files.openPhoto", { name })} onPress={gallery.open} style={style}>
        <RemoteImage
          fileKey={fileKey}
          variant={variant}
          style={[thumbnailStyles.image, StyleSheet.absoluteFill]}
        />
      </Touchable>
      {gallery.visible && (
        <GalleryModal photos={[{ fileKey }]} initialIndex={0} onClose={gallery.close} />
      )}
    </>
  );
};

export default ExpandablePhoto;
