import { useTranslation } from "../../hooks/useTranslation.js";
import { useProjects } from "../../services/queries/projects.js";
import { buildRecordOptions } from "../../utils/lists.js";
import FilterChip from "./FilterChip.js";

const ProjectFilter = ({ params, setParams }) => {
  const { t } = useTranslation();
  const query = useProjects();
  return (
    <FilterChip
      label={t("projects.project")}
      query={query}
      options={buildRecordOptions(query.data)}
      value={params.projectId}
      onChange={(projectId) => setParams({ projectId })}
    />
  );
};

export default ProjectFilter;
