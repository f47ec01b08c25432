import { useTranslation } from "react-i18next";
import Chip from "../../components/common/Chip.js";
import ChipRow from "../../components/common/ChipRow.js";
import SelectModal from "../../components/modals/SelectModal.js";
import { useModal } from "../../hooks/useModal.js";
import { useProjects } from "../../services/queries/projects.js";
import { buildRecordOptions } from "../../utils/lists.js";
import PeriodModal from "./PeriodModal.js";
import { useDateRangeLabel } from "./useDateRangeLabel.js";

const ReportFilters = ({ filters, period, onChange }) => {
  const { t } = useTranslation();
  const periodModal = useModal();
  const projectModal = useModal();
  const projectsQuery = useProjects();
  const rangeLabel = useDateRangeLabel(filters);
  const projectOptions = [
    { value: undefined, label: t("reports.allProjects") },
    ...buildRecordOptions(projectsQuery.data),
  ];
  const projectLabel =
    projectOptions.find(({ value }) => value === filters.projectId)?.label ?? t("projects.project");

  return (
    <ChipRow>
      <Chip
        label={rangeLabel}
        aria-label={`${t("reports.period")}: ${rangeLabel}`}
        onPress={periodModal.open}
      />
      <Chip
        label={projectLabel}
        aria-label={`${t("projects.project")}: ${projectLabel}`}
        isSelected={Boolean(filters.projectId)}
        onPress={projectModal.open}
      />
      {periodModal.visible && (
        <PeriodModal
          period={period}
          range={filters}
          onChange={onChange}
          onClose={periodModal.close}
        />
      )}
      <SelectModal
        visible={projectModal.visible}
        title={t("projects.project")}
        query={projectsQuery}
        options={projectOptions}
        selectedValues={[filters.projectId]}
        onSelect={({ value }) => onChange({ projectId: value })}
        onClose={projectModal.close}
      />
    </ChipRow>
  );
};

export default ReportFilters;
