import { useTranslation } from "react-i18next";
import EmptyState from "../../components/common/EmptyState.js";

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
