import EmptyState from "../../components/common/EmptyState.js";
import { useTranslation } from "../../hooks/useTranslation.js";

const EmptyPeriod = () => {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="bar-chart-outline"
      title={t("reports.emptyTitle")}
      message={t("reports.emptyMessage")}
    />
  );
};

export default EmptyPeriod;
