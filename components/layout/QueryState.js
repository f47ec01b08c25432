import { useIsOnline } from "../../context/SyncContext.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { getErrorMessage, isRefusal } from "../../utils/errors.js";
import Button from "../common/Button.js";
import EmptyState from "../common/EmptyState.js";
import Spinner from "../common/Spinner.js";

/** Cached data survives a failed refresh, but not a refusal such as lost access. */
export const hasUsableData = (query) => query.data !== undefined && !isRefusal(query.error);

/** Renders `children(data)`, or the loading, offline or error state of `query`. */
const QueryState = ({ query, children }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (hasUsableData(query)) return children?.(query.data);
  if (isRefusal(query.error))
    return <EmptyState icon="eye-off-outline" title={getErrorMessage(query.error, t)} />;
  if (query.isPaused || (query.isError && !isOnline)) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t("sync.notCachedTitle")}
        message={t("sync.notCachedMessage")}
      />
    );
  }
  if (!query.isError) return <Spinner />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t("common.loadFailed")}
      message={getErrorMessage(query.error, t)}
    >
      <Button title={t("common.retry")} variant="secondary" onPress={() => query.refetch()} />
    </EmptyState>
  );
};

export default QueryState;
