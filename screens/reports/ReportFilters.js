import Chip from "../../components/common/Chip.js";
import ChipRow from "../../components/common/ChipRow.js";
import ProjectFilter from "../../components/forms/ProjectFilter.js";
import { useModal } from "../../hooks/useModal.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import PeriodModal from "./PeriodModal.js";
import { useDateRangeLabel } from "./useDateRangeLabel.js";

const ReportFilters = ({ filters, period, onChange }) => {
  const { t } = useTranslation();
  const periodModal = useModal();
  const rangeLabel = useDateRangeLabel(filters);
  return (
    <ChipRow>
      <Chip
        label={rangeLabel}
        aria-label={`${t("reports.period")}: ${rangeLabel}`}
        onPress={periodModal.open}
      />
      <ProjectFilter params={filters} setParams={onChange} />
      {periodModal.visible && (
        <PeriodModal
          period={period}
          range={filters}
          onChange={onChange}
          onClose={periodModal.close}
        />
      )}
    </ChipRow>
  );
};

export default ReportFilters;
