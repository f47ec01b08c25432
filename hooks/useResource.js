import { useEffect, useState } from "react";

/**
 * Opens a resource with the memoized `openResource`, and calls its `release` on cleanup.
 * Returns `{resource}` or `{error}`, and an empty object until then.
 */
export const useResource = (openResource) => {
  const [state, setState] = useState({});
  useEffect(() => {
    let isCurrent = true;
    const opening = openResource().then(
      (resource) => ({ resource }),
      (error) => ({ error }),
    );
    opening.then((result) => isCurrent && setState({ ...result, openResource }));
    return () => {
      isCurrent = false;
      opening.then(({ resource }) => resource?.release?.());
    };
  }, [openResource]);
  return state.openResource === openResource ? state : {};
};
