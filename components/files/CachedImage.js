import { Image } from "expo-image";
import { useCallback } from "react";
import { useServices } from "../../context/ServicesContext.js";
import { useIsOnline } from "../../context/SyncContext.js";
import { useResource } from "../../hooks/useResource.js";

const StoredImage = ({ storage, source, ...props }) => {
  const isOnline = useIsOnline();
  const { resource, error } = useResource(
    useCallback(() => storage.openImage(source), [storage, source]),
  );
  // After a failed download, expo-image gets the source, and fetches it again once online.
  return <Image source={error && isOnline ? source : resource?.uri} {...props} />;
};

/**
 * An image that still shows offline once it has been seen. On a phone expo-image has its own disk
 * cache. In a browser it has none, so the user storage provides `openImage`.
 */
const CachedImage = (props) => {
  const { storage } = useServices();
  return storage.openImage ? <StoredImage storage={storage} {...props} /> : <Image {...props} />;
};

export default CachedImage;
