import { Image } from "expo-image";
import { useCallback } from "react";
import { useServices } from "../../context/ServicesContext.js";
import { useResource } from "../../hooks/useResource.js";
import { thumbnailStyles } from "./RemoteImage.js";

/** A picture in the user's storage that has not been sent yet. */
const LocalImage = ({ file, style }) => {
  const { storage } = useServices();
  const { resource } = useResource(
    useCallback(() => storage.openFile(file.id), [storage, file.id]),
  );
  return (
    <Image
      source={resource?.uri}
      accessibilityLabel={file.name}
      style={[thumbnailStyles.image, style]}
    />
  );
};

export default LocalImage;
