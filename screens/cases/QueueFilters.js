import { ScrollView, StyleSheet } from "react-native";
import ChipRow from "../../components/common/ChipRow.js";
import FilterChip from "../../components/forms/FilterChip.js";
import ProjectFilter from "../../components/forms/ProjectFilter.js";
import { useSession } from "../../context/SessionContext.js";
import { useIsWide } from "../../hooks/useIsWide.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { CASE_STATUSES, CASE_TYPES } from "../../rules/cases.js";
import { useUnit } from "../../services/queries/projects.js";
import { useStaff } from "../../services/queries/users.js";
import { spacing } from "../../styles/index.js";
import { buildEnumOptions, buildRecordOptions } from "../../utils/lists.js";

const QueueFilters = ({ filters, onChange }) => {
  const { t } = useTranslation();
  const { user } = useSession();
  const isWide = useIsWide();
  const { data: unit } = useUnit(filters.unitId);
  const staffQuery = useStaff("case.manage");
  const colleagues = staffQuery.data?.filter((person) => person.id !== user.id);
  const bindFilter = (name) => ({
    value: filters[name],
    onChange: (value) => onChange({ [name]: value }),
  });

  const chips = (
    <ChipRow>
      {filters.unitId && (
        <FilterChip
          label={t("projects.unit")}
          options={buildRecordOptions(unit && [unit], "code")}
          {...bindFilter("unitId")}
        />
      )}
      <FilterChip
        label={t("caseQueue.assignee")}
        query={staffQuery}
        options={[
          { value: user.id, label: t("caseQueue.me") },
          ...buildRecordOptions(colleagues, "fullName"),
        ]}
        {...bindFilter("assigneeId")}
      />
      <FilterChip
        label={t("common.status")}
        allLabel={t("caseQueue.allActive")}
        options={buildEnumOptions(t, "caseStatuses", CASE_STATUSES)}
        {...bindFilter("status")}
      />
      <FilterChip
        label={t("common.type")}
        options={buildEnumOptions(t, "caseTypes", CASE_TYPES)}
        {...bindFilter("type")}
      />
      <ProjectFilter params={filters} setParams={onChange} />
    </ChipRow>
  );

  // The chips wrap on a wide screen, where a mouse cannot swipe them.
  if (isWide) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {chips}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.lg },
});

export default QueueFilters;
