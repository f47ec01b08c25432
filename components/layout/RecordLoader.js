import { useState } from "react";
import Spinner from "../common/Spinner.js";
import { hasUsableData } from "./QueryState.js";
import ScrollScreen from "./ScrollScreen.js";

/**
 * Renders `children(record)`, a whole screen, once `query` has loaded, or `children(undefined)` if
 * it is disabled. It waits for a refetch on mount, so that a form never starts from a stale copy.
 */
const RecordLoader = ({ query, title, children }) => {
  const [wasIdleOnMount] = useState(!query.isFetching);
  const isCurrent = wasIdleOnMount || query.isFetchedAfterMount;
  if (!query.isEnabled || (hasUsableData(query) && isCurrent)) return children(query.data);
  return (
    <ScrollScreen title={title} query={query}>
      {() => <Spinner />}
    </ScrollScreen>
  );
};

export default RecordLoader;
