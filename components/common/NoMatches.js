import { useTranslation } from "../../hooks/useTranslation.js";
import EmptyState from "./EmptyState.js";

/** The empty state of a list whose search or filters exclude every row. */
const NoMatches = ({ children }) => {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      title={t("common.noMatches")}
      message={t("common.noMatchesHint")}
    >
      {children}
    </EmptyState>
  );
};

export default NoMatches;
