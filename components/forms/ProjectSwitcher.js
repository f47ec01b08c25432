import { useTranslation } from "../../hooks/useTranslation.js";
import { buildRecordOptions } from "../../utils/lists.js";
import SegmentedTabs from "../common/SegmentedTabs.js";
import SelectField from "./SelectField.js";

const MAX_TAB_COUNT = 2;

/** Switches between the projects in reach. It renders nothing for a single project. */
const ProjectSwitcher = ({ selection: { query, project, onChange } }) => {
  const { t } = useTranslation();
  const options = buildRecordOptions(query.data);
  if (options.length < 2) return null;
  return options.length > MAX_TAB_COUNT ? (
    <SelectField
      label={t("projects.project")}
      options={options}
      value={project.id}
      onChange={onChange}
    />
  ) : (
    <SegmentedTabs
      options={options}
      columnCount={MAX_TAB_COUNT}
      value={project.id}
      onChange={onChange}
    />
  );
};

export default ProjectSwitcher;
