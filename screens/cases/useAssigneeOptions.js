import { useTranslation } from "../../hooks/useTranslation.js";
import { useStaff } from "../../services/queries/users.js";
import { buildRecordOptions } from "../../utils/lists.js";

/** The `{query, options}` of an assignee picker. The null option removes the assignee. */
export const useAssigneeOptions = () => {
  const { t } = useTranslation();
  const query = useStaff("case.manage");
  return {
    query,
    options: [
      { value: null, label: t("caseQueue.views.unassigned") },
      ...buildRecordOptions(query.data, "fullName"),
    ],
  };
};
